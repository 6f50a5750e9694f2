import * as Leaflet from 'leaflet';

import { FONT_FAMILIES } from '@/constants/tokens';

export type Basemap = GeoJSON.FeatureCollection & { attribution?: string };

export const LIGHT_PALETTE = {
  land: '#EFECE6',
  water: '#B7D9EF',
  park: '#D3E8CE',
  road: '#FFFFFF',
  motorway: '#F9D9A4',
  label: '#66625B',
};

export const DARK_PALETTE: typeof LIGHT_PALETTE = {
  land: '#302E2B',
  water: '#1A3345',
  park: '#2A3E31',
  road: '#46433F',
  motorway: '#5C4A2E',
  label: '#ABA6A0',
};

const ROAD_WIDTHS: Record<string, number> = { motorway: 4, trunk: 3, primary: 3, secondary: 2 };

function getFillStyle(fillColor: string) {
  return { fillColor, fillOpacity: 1, stroke: false, interactive: false };
}

function getFeatureStyle(feature: GeoJSON.Feature | undefined, palette: typeof LIGHT_PALETTE) {
  const { layer, class: roadClass } = feature?.properties ?? {};
  if (layer === 'road') {
    const color = roadClass === 'motorway' ? palette.motorway : palette.road;
    return { color, weight: ROAD_WIDTHS[roadClass] ?? 1.25 };
  }
  return getFillStyle(layer === 'water' ? palette.water : palette.park);
}

function createLabel(name: string, position: Leaflet.LatLng, color: string) {
  const label = document.createElement('div');
  label.textContent = name;
  label.style.cssText = `width: max-content; transform: translate(-50%, -50%); color: ${color}; font: 12px ${FONT_FAMILIES.bold}`;
  const icon = Leaflet.divIcon({ html: label, className: '', iconSize: [0, 0] });
  return Leaflet.marker(position, {
    icon,
    interactive: false,
    keyboard: false,
    pane: 'shadowPane',
  });
}

export function createBasemapLayer(basemap: Basemap, palette: typeof LIGHT_PALETTE) {
  const features = Leaflet.geoJSON(basemap, {
    interactive: false,
    filter: ({ properties }) => properties.layer !== 'place' || properties.class === 'city',
    style: (feature) => getFeatureStyle(feature, palette),
    pointToLayer: ({ properties }, position) =>
      createLabel(properties.name, position, palette.label),
  });
  // The land covers the grid wherever the basemap has data.
  const land = Leaflet.rectangle(features.getBounds(), getFillStyle(palette.land));
  land.on('add', () => land.bringToBack());
  return Leaflet.layerGroup([land, features]);
}

/** Draws a plain street grid, so that panning and zooming are visible without a basemap. */
export function createGridLayer({ road }: typeof LIGHT_PALETTE) {
  const tile = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 256 256" stroke="${road}"><path stroke-width="1.5" d="M32 0v256M96 0v256M224 0v256M0 32h256M0 96h256M0 224h256"/><path stroke-width="4" d="M160 0v256M0 160h256"/></svg>`;
  return Leaflet.tileLayer(`data:image/svg+xml,${encodeURIComponent(tile)}`);
}
