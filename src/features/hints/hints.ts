export const HINTS = {
  report: {
    order: 1,
    title: 'Report in two taps',
    text: 'Tap Report, then Send. Without signal, your report waits on this phone and goes by itself.',
  },
  position: {
    order: 2,
    title: 'Your km from the start',
    text: 'It goes into every report, so HQ knows exactly where you are.',
  },
  hazards: {
    order: 3,
    title: 'What lies ahead',
    text: 'This bar marks each incident. Near a hazard, your phone sounds and vibrates.',
  },
};

export type HintName = keyof typeof HINTS;
