const COSTINGS = ['auto', 'pedestrian'];
const COSTING_LIMITS = {
  max_distance: 1_000_000,
  max_locations: 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

/**
 * Valhalla's own `getConfig` needs Python. Its actor builds the workers of every action, so the
 * map-matching, isochrone and elevation keys are required although only `route` is enabled.
 */
export function createValhallaConfig(graphDirectory: string): Record<string, unknown> {
  return {
    // An empty type turns logging off; the log would hold coordinates.
    logging: { type: '' },
    mjolnir: {
      tile_dir: graphDirectory,
      max_cache_size: 256_000_000,
      include_bicycle: false,
      data_processing: { use_admin_db: false },
    },
    loki: {
      actions: ['route'],
      use_connectivity: true,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 300,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
        mvt_max_age: '1800',
      },
    },
    // How long, in seconds of cost, the search continues after its two halves meet.
    thor: { bidirectional_astar: { threshold_delta: 60 } },
    meili: {
      mode: 'auto',
      customizable: [],
      default: {
        sigma_z: 4.07,
        gps_accuracy: 5,
        beta: 3,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        max_search_radius: 100,
        breakage_distance: 2000,
        interpolation_distance: 10,
        search_radius: 50,
        turn_penalty_factor: 0,
      },
      grid: { size: 500, cache_size: 1 },
    },
    service_limits: {
      ...Object.fromEntries(COSTINGS.map((costing) => [costing, COSTING_LIMITS])),
      pedestrian: {
        ...COSTING_LIMITS,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 10_000,
      },
      status: { allow_verbose: false },
      skadi: { max_shape: 0, min_resample: 10 },
      isochrone: {
        max_contours: 0,
        max_time_contour: 0,
        max_distance: 0,
        max_locations: 0,
        max_distance_contour: 0,
      },
      trace: {
        max_distance: 0,
        max_gps_accuracy: 0,
        max_search_radius: 0,
        max_shape: 0,
        max_alternates: 0,
        max_alternates_shape: 0,
      },
      max_exclude_locations: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 0,
      max_alternates: 0,
      max_exclude_polygons_length: 0,
      max_exclude_polygons_vertices: 0,
      min_linear_cost_factor: 1,
      max_linear_cost_edges: 0,
    },
  };
}
