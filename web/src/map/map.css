.map,
.map-layer {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

.map-plain {
  cursor: grab;
  outline-offset: -2px;
  touch-action: none;
  user-select: none;
}

.map-scale {
  position: absolute;
  bottom: 10px;
  left: 16px;
  border-bottom: 2px solid;
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 500;
  white-space: nowrap;
  pointer-events: none;
}

.map-buttons {
  position: absolute;
  top: 12px;
  right: 12px;
  display: grid;
  gap: 6px;
}

.map-buttons button {
  width: 44px;
  height: 44px;
  padding: 10px;
  border: 1px solid var(--border);
  border-radius: 50%;
  background: var(--card);
  cursor: pointer;
}

.map-buttons button:active {
  background: var(--tile);
}

.map-buttons svg {
  display: block;
  fill: none;
  stroke: var(--text);
  stroke-width: 2;
  stroke-linecap: round;
}
