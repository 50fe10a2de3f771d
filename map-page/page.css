/* The variables are the colours of the app's palette. */
html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  --markerShadow: 0 2px 6px rgb(9 20 45 / 35%);
  user-select: none;
  -webkit-touch-callout: none;
  text-size-adjust: none;
}

canvas {
  outline: none;
}

#map {
  isolation: isolate;
}

.viewport {
  position: absolute;
  pointer-events: none;
}

.attribution {
  position: absolute;
  right: 12px;
  bottom: 2px;
  display: flex;
  gap: 6px;
  padding: 0 4px;
  border-radius: 4px;
  background: var(--cardBackground);
  color: var(--textSecondary);
  font:
    500 10px/12px Roboto,
    sans-serif;
  white-space: nowrap;
  opacity: 0.9;
}

.marker {
  box-sizing: border-box;
  font:
    700 14px/24px Roboto,
    sans-serif;
  text-align: center;
  white-space: nowrap;
}

/* Extends the touch target to 44 points. */
.marker::after {
  content: '';
  position: absolute;
  inset: -10px;
}

.stop,
.label {
  min-width: 28px;
  border: 2px solid var(--onBrand);
  border-radius: 14px;
  background: var(--brand);
  box-shadow: var(--markerShadow);
  color: var(--onBrand);
}

.stop {
  padding: 0 4px;
}

.stop.pickup {
  border-radius: 9px;
  background: var(--navy);
}

.stop.done {
  background: #66758c;
}

.label {
  padding: 0 9px;
}

.label.neutral {
  background: var(--cardBackground);
  color: var(--textPrimary);
}

.label.success {
  background: #0f7339;
}

.label.collapsed {
  width: 12px;
  min-width: 0;
  height: 12px;
  padding: 0;
  background: var(--textSecondary);
  font-size: 0;
}

.start {
  width: 18px;
  height: 18px;
  border: 4px solid var(--navy);
  border-radius: 50%;
  background: var(--onBrand);
  box-shadow:
    0 0 0 2px var(--onBrand),
    var(--markerShadow);
}

.pin {
  width: 32px;
  height: 41px;
  background: url('./pin.svg') no-repeat;
  filter: drop-shadow(0 2px 3px rgb(9 20 45 / 35%));
}

.center-pin {
  position: absolute;
  bottom: 50%;
  left: 50%;
  transform: translateX(-50%);
}

.vehicle {
  --arrowColor: var(--routeLine);
  --haloColor: rgb(31 107 255 / 20%);
  --haloWidth: 15px;
  z-index: 1000;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--onBrand);
  box-shadow:
    0 0 8px rgb(9 20 45 / 35%),
    0 0 0 var(--haloWidth) var(--haloColor);
  pointer-events: none;
}

.vehicle.small {
  --haloWidth: 6px;
  width: 30px;
  height: 30px;
}

.vehicle.estimate {
  --arrowColor: #d98a00;
  --haloColor: rgb(255 176 32 / 32%);
}

.vehicle::after {
  content: '';
  position: absolute;
  inset: 21% 27% 27%;
  background: var(--arrowColor);
  clip-path: polygon(50% 0, 100% 100%, 50% 76%, 0 100%);
}
