import { MAP_COLORS } from './mapColors.ts';
import { type FeatureSelector, type MapLayer, SELECTORS, formatMapLayer } from './mapLayers.ts';
import type { MapSource } from './mapSource.ts';

/** Widths in points at zoom 17. */
const LINE_WIDTHS = { mainStreet: 10, street: 6, river: 16 };
/** A line widens by this factor per zoom: less than 2, so that low zooms keep it visible. */
const WIDTH_GROWTH = 1.5;

function getLineWidth(line: keyof typeof LINE_WIDTHS, zoom: number): number {
  const minWidth = line === 'river' ? 1.5 : 0.7;
  return Number(Math.max(minWidth, LINE_WIDTHS[line] * WIDTH_GROWTH ** (zoom - 17)).toFixed(2));
}

function createFill(selector: FeatureSelector, color: string, minZoom = 0): MapLayer {
  return { selector, minZoom, createSymbolizer: () => `<PolygonSymbolizer fill="${color}"/>` };
}

function createLine(
  selector: FeatureSelector,
  {
    color,
    width,
    minZoom = 0,
    dashes,
  }: { color: string; width: number; minZoom?: number; dashes?: string },
): MapLayer {
  const pattern = dashes ? `stroke-dasharray="${dashes}"` : 'stroke-linecap="round"';
  const symbolizer = `<LineSymbolizer stroke="${color}" stroke-width="${width}"
    stroke-linejoin="round" ${pattern}/>`;
  return { selector, minZoom, createSymbolizer: () => symbolizer };
}

const LABEL_PLACEMENTS = {
  line: 'placement="line" spacing="260" repeat-distance="180" max-char-angle-delta="20" margin="5"',
  point: 'placement="point" wrap-width="80" wrap-before="true" margin="12" character-spacing="0.4"',
  area: 'placement="interior" wrap-width="70" wrap-before="true" margin="6" minimum-path-length="50"',
};

interface LabelOptions extends Pick<MapLayer, 'minZoom' | 'maxZoom'> {
  placement: keyof typeof LABEL_PLACEMENTS;
  size: number;
  color?: string;
}

function createLabel(selector: FeatureSelector, options: LabelOptions): MapLayer {
  const { placement, size, color = MAP_COLORS.label, minZoom, maxZoom } = options;
  const fontSet = placement === 'point' ? 'semibold' : 'medium';
  return {
    selector,
    minZoom,
    maxZoom,
    isLabel: true,
    createSymbolizer: (nameField) =>
      `<TextSymbolizer fontset-name="${fontSet}" size="${size}" fill="${color}"
        halo-fill="${MAP_COLORS.land}" halo-radius="1.4" ${LABEL_PLACEMENTS[placement]}
      >${nameField}</TextSymbolizer>`,
  };
}

/** In drawing order. */
function listShapeLayers(zoom: number): MapLayer[] {
  const mainStreetWidth = getLineWidth('mainStreet', zoom);
  return [
    createFill(SELECTORS.block, MAP_COLORS.building),
    createFill(SELECTORS.park, MAP_COLORS.park),
    createLine(SELECTORS.river, { color: MAP_COLORS.water, width: getLineWidth('river', zoom) }),
    createFill(SELECTORS.water, MAP_COLORS.water),
    createFill(SELECTORS.building, MAP_COLORS.building, 15),
    createLine(SELECTORS.path, {
      color: MAP_COLORS.path,
      width: zoom >= 16 ? 1 : 0.7,
      minZoom: 14,
      dashes: '3,2.5',
    }),
    createLine(SELECTORS.tunnel, { color: MAP_COLORS.street, width: mainStreetWidth }),
    createLine(SELECTORS.street, {
      color: MAP_COLORS.street,
      width: getLineWidth('street', zoom),
      minZoom: 12,
    }),
    createLine(SELECTORS.mainStreet, { color: MAP_COLORS.mainStreet, width: mainStreetWidth }),
  ];
}

/** In order of priority: a label is dropped where it collides with an earlier one. */
function listLabelLayers(zoom: number): MapLayer[] {
  const color = MAP_COLORS.districtLabel;
  return [
    createLabel(SELECTORS.town, { placement: 'point', size: 13, maxZoom: 13 }),
    createLabel(SELECTORS.schematicLabel, { placement: 'point', size: 12.5, maxZoom: 14 }),
    createLabel(SELECTORS.district, {
      placement: 'point',
      size: 12,
      color,
      minZoom: 13,
      maxZoom: 15,
    }),
    createLabel(SELECTORS.mainStreet, {
      placement: 'line',
      size: zoom >= 16 ? 11.5 : 10.5,
      minZoom: 14,
    }),
    createLabel(SELECTORS.street, { placement: 'line', size: zoom >= 17 ? 11 : 10.5, minZoom: 16 }),
    createLabel(SELECTORS.path, { placement: 'line', size: 10.5, minZoom: 16 }),
    createLabel(SELECTORS.schematicLabel, { placement: 'point', size: 13, color, minZoom: 15 }),
    createLabel(SELECTORS.river, {
      placement: 'line',
      size: 11,
      color: MAP_COLORS.waterLabel,
      minZoom: 11,
    }),
    createLabel(SELECTORS.waterName, {
      placement: 'area',
      size: 11,
      color: MAP_COLORS.waterLabel,
      minZoom: 12,
    }),
    createLabel(SELECTORS.parkName, {
      placement: 'area',
      size: 11,
      color: MAP_COLORS.parkLabel,
      minZoom: 14,
    }),
  ];
}

function formatFontSet(name: string, weight: string): string {
  return `<FontSet name="${name}">
    <Font face-name="Noto Sans ${weight}"/><Font face-name="Noto Sans Georgian ${weight}"/>
  </FontSet>`;
}

/** Returns the Mapnik XML that draws `source` at `zoom`. */
export function createMapStyle(source: MapSource, zoom: number): string {
  const layers = [...listShapeLayers(zoom), ...listLabelLayers(zoom)]
    .filter(({ minZoom = 0, maxZoom = Infinity }) => zoom >= minZoom && zoom <= maxZoom)
    .map((layer, index) => formatMapLayer(layer, `layer-${index}`, source));
  return `<Map srs="epsg:3857" background-color="${MAP_COLORS.land}">
    ${formatFontSet('medium', 'Medium')}${formatFontSet('semibold', 'SemiBold')}
    ${layers.join('')}
  </Map>`;
}
