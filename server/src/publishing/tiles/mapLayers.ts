import { escapeXml } from '../escapeXml.ts';
import type { MapSource } from './mapSource.ts';

/** Selects one class of features from each kind of source, with Mapnik filter expressions. */
export interface FeatureSelector {
  basemap?: { layer: string; filter: string };
  schematic?: string;
}

export interface MapLayer {
  selector: FeatureSelector;
  minZoom?: number;
  maxZoom?: number;
  /** Returns Mapnik symbolizers. `nameField` is the expression of the feature's label. */
  createSymbolizer: (nameField: string) => string;
  isLabel?: boolean;
}

/** Only labels need the map's wide buffer; a shape needs half of the widest line. */
const SHAPE_BUFFER_PX = 32;
const POLYGON = '[mapnik::geometry_type] = polygon';
const LINE = '[mapnik::geometry_type] = linestring';

function matchKinds(...kinds: string[]): string {
  return `(${kinds.map((kind) => `[kind] = '${kind}'`).join(' or ')})`;
}

function selectRoads(...kinds: string[]): FeatureSelector['basemap'] {
  return { layer: 'roads', filter: `${matchKinds(...kinds)} and not ([is_tunnel] = true)` };
}

// prettier-ignore
const GREEN_KINDS = [
  'park', 'garden', 'forest', 'wood', 'grass', 'cemetery', 'recreation_ground', 'zoo', 'golf_course',
];

export const SELECTORS = {
  park: {
    basemap: { layer: 'landuse', filter: matchKinds(...GREEN_KINDS) },
    schematic: matchKinds('park'),
  },
  block: { schematic: matchKinds('block') },
  building: { basemap: { layer: 'buildings', filter: matchKinds('building') } },
  water: { basemap: { layer: 'water', filter: POLYGON }, schematic: matchKinds('water') },
  river: {
    basemap: { layer: 'water', filter: `${LINE} and ${matchKinds('river')}` },
    schematic: matchKinds('river'),
  },
  waterName: { schematic: matchKinds('water') },
  parkName: { schematic: matchKinds('park') },
  path: { basemap: selectRoads('path'), schematic: matchKinds('path') },
  street: { basemap: selectRoads('minor_road'), schematic: matchKinds('street') },
  mainStreet: {
    basemap: selectRoads('highway', 'major_road'),
    schematic: matchKinds('main_street', 'bridge'),
  },
  tunnel: {
    basemap: {
      layer: 'roads',
      filter: `${matchKinds('highway', 'major_road')} and [is_tunnel] = true`,
    },
  },
  town: { basemap: { layer: 'places', filter: matchKinds('locality') } },
  district: { basemap: { layer: 'places', filter: matchKinds('macrohood', 'neighbourhood') } },
  schematicLabel: { schematic: matchKinds('label') },
} satisfies Record<string, FeatureSelector>;

function formatParameters(parameters: Record<string, string>): string {
  return Object.entries(parameters)
    .map(([name, value]) => `<Parameter name="${name}">${escapeXml(value)}</Parameter>`)
    .join('');
}

function formatRule(filter: string, symbolizer: string): string {
  return `<Rule><Filter>${escapeXml(filter)}</Filter>${symbolizer}</Rule>`;
}

interface LayerData {
  rules: string;
  srs: string;
  datasource: Record<string, string>;
}

function selectLayerData(layer: MapLayer, source: MapSource): LayerData | null {
  const { selector, createSymbolizer, isLabel } = layer;
  if (source.sourceType === 'schematic') {
    if (!selector.schematic) return null;
    return {
      rules: formatRule(selector.schematic, createSymbolizer('[name]')),
      srs: 'epsg:4326',
      datasource: { type: 'geojson', inline: source.geoJson },
    };
  }
  if (!selector.basemap) return null;
  const { filter, layer: layerName } = selector.basemap;
  // `name` is Georgian, and is the fallback for features with no English name.
  const englishRule = isLabel
    ? formatRule(`${filter} and [name:en] != null`, createSymbolizer('[name:en]'))
    : '';
  return {
    rules: englishRule + formatRule(filter, createSymbolizer('[name]')),
    srs: 'epsg:3857',
    datasource: { type: 'tiles', file: source.file, layer: layerName },
  };
}

/** Returns the layer's Mapnik XML, or nothing if `source` has no such features. */
export function formatMapLayer(layer: MapLayer, name: string, source: MapSource): string {
  const data = selectLayerData(layer, source);
  if (!data) return '';
  const bufferSize = layer.isLabel ? '' : `buffer-size="${SHAPE_BUFFER_PX}"`;
  return `<Style name="${name}" filter-mode="first">${data.rules}</Style>
    <Layer name="${name}" srs="${data.srs}" ${bufferSize}>
      <StyleName>${name}</StyleName><Datasource>${formatParameters(data.datasource)}</Datasource>
    </Layer>`;
}
