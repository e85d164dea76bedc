/* Leaflet's own stylesheet refers to images, which Metro cannot bundle. These are the rules in use. */
.leaflet-container {
  overflow: hidden;
  cursor: grab;
  touch-action: none;
  user-select: none;
}
.leaflet-pane,
.leaflet-pane > svg,
.leaflet-layer,
.leaflet-tile-container,
.leaflet-tile,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
}
.leaflet-pane > svg {
  max-width: none;
}
.leaflet-tile-pane,
.leaflet-overlay-pane {
  pointer-events: none;
}
.leaflet-tile-pane {
  z-index: 1;
}
.leaflet-overlay-pane {
  z-index: 2;
}
.leaflet-marker-pane {
  z-index: 3;
  cursor: pointer;
}
.leaflet-tile-container {
  transform-origin: 0 0;
}
