<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Drawbar simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="layout.css" />
    <link rel="stylesheet" href="controls.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header>
      <div>
        <h1>Drawbar simulator</h1>
        <p id="gatewayAddress"></p>
      </div>
      <span class="pill" id="linkStatus" role="status"></span>
      <span class="pill" id="busLoad"></span>
    </header>
    <p id="errorMessage" role="alert" hidden></p>
    <main>
      <section class="map" aria-label="Map">
        <canvas
          id="map"
          role="img"
          aria-label="The tractor, its route and the applied product. Click to place the tractor."
        ></canvas>
        <div class="readout">
          <strong id="actualSpeed"></strong><span id="tractorStatus"></span>
        </div>
        <div class="map-buttons">
          <button id="zoomIn" aria-label="Zoom in">+</button>
          <button id="zoomOut" aria-label="Zoom out">−</button>
        </div>
        <p class="map-hint">
          Blue and yellow show where product really fell. Click to place the tractor.
        </p>
      </section>
      <div class="cards">
        <section class="card" data-path="/tractor" data-state="tractor">
          <h2>Tractor</h2>
          <label class="slider"
            >Speed
            <input
              type="range"
              name="speedKmh"
              data-key="targetSpeedKmh"
              min="0"
              max="30"
              step="0.5" /><output data-unit=" km/h"></output
          ></label>
          <label class="slider"
            >Steering <input type="range" name="steeringDeg" min="-35" max="35" step="1" /><output
              data-unit="°"
            ></output
          ></label>
          <label class="switch"
            >Reverse <input type="checkbox" role="switch" name="isReversing"
          /></label>
          <label class="switch"
            >Drive off when a task starts
            <input type="checkbox" role="switch" name="startsWithTask"
          /></label>
          <div class="row">
            <button id="halt">Halt</button>
            <button id="steerStraight">Steer straight</button>
          </div>
          <h3>Autopilot</h3>
          <label class="field"
            >Field
            <select id="fieldKey"></select
          ></label>
          <div class="row">
            <button id="workField" class="primary">Whole field</button>
            <button id="workPasses">Passes only</button>
          </div>
        </section>
        <section class="card">
          <h2>Gateway</h2>
          <div data-path="/gateway" data-state="gateway">
            <label class="switch"
              >Pause all frames <input type="checkbox" role="switch" name="isPaused"
            /></label>
            <label class="switch"
              >Reachable on the Wi-Fi <input type="checkbox" role="switch" name="isReachable"
            /></label>
            <label class="slider"
              >Latency each way
              <input type="range" name="latencyMs" min="0" max="500" step="10" /><output
                data-unit=" ms"
              ></output
            ></label>
          </div>
          <h3>Position</h3>
          <div data-path="/gnss" data-state="gnss">
            <label class="field"
              >Fix type
              <select name="fix">
                <option value="rtkFixed">RTK fixed</option>
                <option value="rtkFloat">RTK float</option>
                <option value="dgps">DGPS</option>
                <option value="gps">GPS</option>
                <option value="none">No fix</option>
              </select></label
            >
            <label class="switch"
              >Receiver plugged in <input type="checkbox" role="switch" name="isEnabled"
            /></label>
          </div>
          <h3>Map imagery</h3>
          <label class="field" data-path="/tiles" data-state="tiles"
            >Tile server
            <select name="failure">
              <option value="">Working</option>
              <option value="offline">Offline</option>
              <option value="quotaExceeded">Quota used up</option>
              <option value="rateLimitExceeded">Rate limited</option>
              <option value="forbidden">Key refused</option>
            </select></label
          >
        </section>
        <div id="implementCards"></div>
        <section class="card">
          <h2>Attach an implement</h2>
          <p class="note">
            Choose an object pool (.iop), a device descriptor (.ddop), or both together.
          </p>
          <div class="row">
            <label class="button primary"
              >Load files <input id="implementFiles" type="file" accept=".iop,.ddop" multiple
            /></label>
            <button data-attach="sprayer">Sprayer</button>
            <button data-attach="spreader">Spreader</button>
          </div>
        </section>
        <section class="card">
          <h2>Record and replay</h2>
          <p class="note" id="recordingStatus"></p>
          <div class="row">
            <button id="toggleRecording"></button>
            <a class="button" id="saveRecording" href="api/recording">Save</a>
            <label class="button" id="startReplay"
              >Replay a file <input id="replayFile" type="file" accept=".jsonl"
            /></label>
            <button id="stopReplay">Stop replay</button>
          </div>
        </section>
      </div>
    </main>
    <template id="implementTemplate">
      <section class="card">
        <h2><span data-part="label"></span> <small data-part="address"></small></h2>
        <div class="row">
          <span class="pill" data-part="virtualTerminal"></span
          ><span class="pill" data-part="taskController"></span>
        </div>
        <div class="sections" data-part="sections" role="img"></div>
        <div class="stack" data-part="applicatorControls">
          <dl class="figures">
            <div>
              <dt>Target</dt>
              <dd data-part="setpointRate"></dd>
            </div>
            <div>
              <dt>Actual</dt>
              <dd data-part="actualRate"></dd>
            </div>
            <div>
              <dt>Worked</dt>
              <dd data-part="area"></dd>
            </div>
          </dl>
          <div class="switch">
            <span>Hold actual rate at</span>
            <input type="number" data-part="heldRate" aria-label="Held rate" value="130" min="0" />
            <input
              type="checkbox"
              role="switch"
              data-part="isRateHeld"
              aria-label="Hold actual rate"
            />
          </div>
          <label class="switch"
            >Manual mode <input type="checkbox" role="switch" data-part="isManualMode"
          /></label>
          <label class="field"
            >Alarm
            <select data-part="alarm">
              <option value="">None</option>
              <option value="high">High priority</option>
              <option value="medium">Medium priority</option>
              <option value="low">Low priority</option>
            </select></label
          >
        </div>
        <div class="row">
          <button data-part="restart">Restart</button>
          <button data-part="detach" class="danger">Detach</button>
        </div>
      </section>
    </template>
  </body>
</html>
