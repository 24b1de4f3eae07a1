.leaflet-container.map-ground {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: #e7e9e6;
  font-family: system-ui, sans-serif;
}

.map-marker {
  display: flex;
  width: 100%;
  height: 100%;
  cursor: inherit;
}

.map-name {
  position: absolute;
  translate: -50% -50%;
  color: #62666f;
  font-size: 10.5px;
  line-height: 14px;
  white-space: nowrap;
  paint-order: stroke;
  -webkit-text-stroke: 3px #ffffffd9;
}

.map-name::after {
  content: attr(data-name);
}

.map-name-locality {
  color: #555a68;
  font-size: 12.5px;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.map-name-area {
  font-size: 12px;
}

.map-name-far {
  font-size: 10.5px;
  letter-spacing: 0;
  text-transform: none;
}

.map-name-river {
  color: #2f6f96;
  font-style: italic;
}

.map-name-highway {
  color: #7a5a12;
}

.map-name-work,
.map-name-station {
  color: #4c6491;
}

.map-name-college {
  color: #7d6447;
}

.map-name-work,
.map-name-station,
.map-name-college,
.map-name-landmark {
  translate: -50% -4px;
  padding-top: 9px;
  background: radial-gradient(circle at 50% 4px, currentColor 2.5px, #fff 3px 4px, #fff0 4.5px);
}
