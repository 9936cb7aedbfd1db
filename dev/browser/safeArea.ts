/**
 * Gives the page the insets of a phone with a notch, a small phone or a tablet, by its size.
 * CSS cannot set `env(safe-area-inset-*)`, so the rule overrides the padding that uses it.
 */
export function simulateSafeArea(): void {
  const style = document.createElement('style');
  style.textContent = `
    body { --inset-top: 47px; --inset-bottom: 34px; }
    @media (max-height: 700px) { body { --inset-top: 20px; --inset-bottom: 0px; } }
    @media (min-width: 768px) { body { --inset-top: 24px; --inset-bottom: 20px; } }
    [style*='safe-area-inset-top'] {
      padding-top: var(--inset-top) !important;
      padding-bottom: var(--inset-bottom) !important;
    }
    * { scrollbar-width: none; }
    input, textarea { outline: none; }
  `;
  document.head.append(style);
}
