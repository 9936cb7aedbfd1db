<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="#14203a">
<link rel="icon" href="data:,">
<title>Stagewatch crew guide</title>
<style>
  :root {
    --panel: #14203a; --panel-text: #a9bbe8; --accent: #2456e6; --page: #f4f6fa;
    --border: #d9e0ec; --secondary: #566176;
  }
  * { box-sizing: border-box; margin: 0; }
  body { background: var(--page); color: var(--panel); font: 1rem/1.45 Inter, system-ui, sans-serif; }
  header { background: var(--panel); color: #fff; border-radius: 0 0 24px 24px; }
  header div, main { max-width: 40rem; margin: auto; padding: 20px; }
  header div { padding-block: 40px 28px; }
  header p { color: var(--panel-text); }
  h1 { font-size: 2rem; line-height: 1.25; letter-spacing: -0.02em; }
  h2 { margin: 28px 0 10px; font-size: 1.25rem; letter-spacing: -0.01em; }
  h1, h2, b { font-weight: 600; }
  main { padding-bottom: 48px; }
  ul, ol { padding: 0 16px; list-style: none; background: #fff; border: 1px solid var(--border); border-radius: 12px; }
  li { display: flex; gap: 14px; align-items: flex-start; padding: 14px 0; color: var(--secondary); }
  li + li { border-top: 1px solid var(--border); }
  li b { display: block; color: var(--panel); }
  .states li { flex-direction: column; gap: 6px; }
  ol { counter-reset: step; }
  ol li::before, .severity {
    display: grid; flex: none; place-items: center; width: 32px; height: 32px; font-weight: 600;
  }
  ol li::before {
    counter-increment: step; content: counter(step); color: var(--accent); background: #e8eeff; border-radius: 10px;
  }
  .severity { width: 36px; height: 36px; color: var(--panel); }
  .minor { background: #ffc933; clip-path: circle(42%); }
  .serious { background: #ff8a1f; clip-path: polygon(50% 0, 100% 50%, 50% 100%, 0 50%); }
  .critical {
    background: #c8231c; color: #fff;
    clip-path: polygon(30% 0, 70% 0, 100% 30%, 100% 70%, 70% 100%, 30% 100%, 0 70%, 0 30%);
  }
  .chip { padding: 3px 12px; border-radius: 99px; font-size: 0.875rem; font-weight: 600; background: #ebeff6; }
  .notice { padding: 14px 16px; border-radius: 12px; }
  .success { color: #0b7a52; background: #e2f6ec; }
  .warning { color: #8a5200; background: #fff1d6; }
  .danger { color: #fff; background: #c8231c; }
</style>
</head>
<body>
<header>
  <div>
    <p>Stagewatch</p>
    <h1>Crew guide</h1>
    <p>Two minutes now, before the first car starts.</p>
  </div>
</header>
<main>
  <p class="notice warning"><b>The radio comes first.</b> Stagewatch backs it up. If someone is hurt or the road is blocked, call it in as well.</p>

  <h2>Before the stage</h2>
  <ol>
    <li><p><b>Join while you have signal</b>Enter your organiser’s invite code and open the event. Its routes then download and stay on your phone.</p></li>
    <li><p><b>Test the alert</b>It’s in Settings. Turn the volume up until you can hear it over an engine.</p></li>
    <li><p><b>Open your stage and leave it open</b>Allow precise location and notifications. Alerts then work with the screen locked. Bring a charger.</p></li>
  </ol>

  <h2>Report an incident</h2>
  <ol>
    <li><p><b>Tap Report</b>Your position, km and the time are taken at that moment.</p></li>
    <li><p><b>Tap Send</b>That’s all it needs. If you have time, first pick the severity and what happened, or add a photo, a car number or a note.</p></li>
  </ol>

  <h2>Pick the severity</h2>
  <ul>
    <li><span class="severity minor">1</span><p><b>Minor</b>Worth knowing. Cars can pass.</p></li>
    <li><span class="severity serious">2</span><p><b>Serious</b>HQ needs to look at it. This is the default.</p></li>
    <li><span class="severity critical">3</span><p><b>Critical</b>People are in danger. It sounds at HQ until someone opens it, and blocks the stage’s release.</p></li>
  </ul>

  <h2>Did it arrive?</h2>
  <ul class="states">
    <li><span class="chip warning">Queued</span>HQ doesn’t have it yet. It’s saved on your phone and goes out when the signal returns. If it’s urgent, use the radio.</li>
    <li><span class="chip danger">Failed</span>HQ doesn’t have it, and it won’t go out by itself. Use the radio, then tap the banner to see why.</li>
    <li><span class="chip success">Delivered</span>It’s on HQ’s board.</li>
    <li><span class="chip success">Seen by HQ</span>Someone at race control has opened it.</li>
  </ul>

  <h2>Hazard alerts</h2>
  <ul>
    <li><p><b>As you approach</b>Your phone sounds, vibrates and counts down the distance. Each hazard sounds once in 10 minutes, and only while you’re moving.</p></li>
    <li><p><b>Keep it able to sound</b>A locked iPhone in silent mode plays no alert sound. On any phone, swiping Stagewatch away stops the alerts.</p></li>
    <li><p><b>Without signal</b>Your phone only knows the hazards it had already received. A quiet phone doesn’t mean a clear road.</p></li>
  </ul>

  <h2>Stage status</h2>
  <ul class="states">
    <li><span class="chip">Closed</span>The stage isn’t running. You can still report.</li>
    <li><span class="chip warning">Live</span>HQ has put the stage in operation. It isn’t released yet.</li>
    <li><span class="chip success">Cleared</span>Cars may start. Stay off the road.</li>
    <li><span class="chip">Was cleared</span>Your phone has no connection, so it can’t confirm that this still holds. Stay off the road.</li>
    <li><span class="chip danger">Not clear</span>The stage was cleared, but has a Critical incident now. Cars may still be on it. Stay off the road and wait for HQ.</li>
  </ul>

  <h2>Releasing a stage</h2>
  <ol>
    <li><p><b>RACB requests</b>Open Clearance and tap Request release.</p></li>
    <li><p><b>HQ approves</b>Or rejects, with a note.</p></li>
    <li><p><b>The 0 car acknowledges</b>Only then is the stage cleared. Each step needs signal.</p></li>
  </ol>

  <h2>Medical and Recovery</h2>
  <ul>
    <li><p><b>When HQ sends you</b>The incident appears under “Assigned to you”. Open it and tap Acknowledge, so that HQ knows you’re on your way.</p></li>
  </ul>
</main>
</body>
</html>
