-- Maps OpenStreetMap tags to tile layers, for the API of tilemaker 2.2.
-- Layer names follow OpenMapTiles, with the addition of truck_restriction.

node_keys = {"place", "amenity", "highway"}

local MAX_ZOOM = 14
local RAMP_MIN_ZOOM = 11
local METERS_PER_LEVEL = 3

local PLACE_MIN_ZOOMS = {city = 6, town = 7, borough = 9, village = 9, suburb = 10, hamlet = 12, quarter = 13}

-- The minimum zooms of a road's line, name and number.
local ROAD_TYPES = {
  motorway = {class = "motorway", line_zoom = 6, ref_zoom = 8},
  trunk = {class = "trunk", line_zoom = 7, name_zoom = 12, ref_zoom = 8},
  primary = {class = "primary", line_zoom = 7, name_zoom = 12, ref_zoom = 8},
  secondary = {class = "secondary", line_zoom = 8, name_zoom = 12},
  tertiary = {class = "tertiary", line_zoom = 9, name_zoom = 13},
  unclassified = {class = "minor", line_zoom = 11, name_zoom = 14},
  residential = {class = "minor", line_zoom = 12, name_zoom = 14},
  living_street = {class = "minor", line_zoom = 13, name_zoom = 14},
  pedestrian = {class = "service", line_zoom = 14, name_zoom = 14},
  service = {class = "service", line_zoom = 14},
  track = {class = "track", line_zoom = 13},
}

-- Keyed by the value of landuse, natural or leisure.
local LANDCOVER_CLASSES = {
  forest = "wood", wood = "wood",
  farmland = "farmland", orchard = "farmland", vineyard = "farmland",
  allotments = "allotments",
  cemetery = "grass", golf_course = "grass", grass = "grass", grassland = "grass", heath = "grass",
  meadow = "grass", park = "grass", pitch = "grass", recreation_ground = "grass", scrub = "grass",
  village_green = "grass",
}

local LANDUSE_CLASSES = {
  residential = "residential", farmyard = "residential",
  retail = "retail",
  commercial = "industrial", industrial = "industrial", port = "industrial", railway = "industrial",
}

local WATERWAY_MIN_ZOOMS = {river = 8, canal = 9, stream = 11}

-- From the most to the least restrictive.
local TUNNEL_CATEGORIES = {"E", "D", "C", "B"}

local function set_properties(object, min_zoom, attributes)
  object:MinZoom(min_zoom)
  for key, value in pairs(attributes) do
    if type(value) == "number" then
      object:AttributeNumeric(key, value)
    elseif value and value ~= "" then
      object:Attribute(key, value)
    end
  end
end

-- Adds a node as a point, or a way as a line.
local function add_feature(object, layer, min_zoom, attributes)
  object:Layer(layer, false)
  set_properties(object, min_zoom, attributes)
end

local function add_polygon(way, layer, min_zoom, attributes)
  way:Layer(layer, true)
  set_properties(way, min_zoom, attributes)
end

local function add_centroid(way, layer, min_zoom, attributes)
  way:LayerAsCentroid(layer)
  set_properties(way, min_zoom, attributes)
end

-- An area of 1,500 m² appears at zoom 13, and each lower zoom requires three times as much.
local function get_min_zoom_by_area(way)
  local zoom = 13 - math.floor(math.log(math.max(way:Area(), 1) / 1500) / math.log(3))
  return math.max(7, math.min(MAX_ZOOM, zoom))
end

local function has_flag(way, key)
  return way:Holds(key) and way:Find(key) ~= "no"
end

local function find_poi_attributes(object)
  local amenity, hgv = object:Find("amenity"), object:Find("hgv")
  if amenity == "fuel" then
    return {class = "fuel", name = object:Find("name")}
  elseif amenity == "parking" and (hgv == "yes" or hgv == "designated") then
    return {class = "truck_parking", name = object:Find("name")}
  end
end

local function find_brunnel(way)
  if way:Find("tunnel") == "yes" then return "tunnel" end
  if has_flag(way, "bridge") then return "bridge" end
end

local function find_hazmat_class(way)
  if way:Find("hazmat") == "no" then return "hazmat" end
  for _, category in ipairs(TUNNEL_CATEGORIES) do
    local key = "hazmat:" .. category
    if way:Find(key) == "no" or way:Find("hazmat:adr_tunnel_cat") == category then return key end
  end
  if way:Find("hazmat:water") == "no" then return "hazmat:water" end
end

local function add_truck_restrictions(way)
  for _, key in ipairs({"maxheight", "maxweight"}) do
    if tonumber(way:Find(key)) then
      add_feature(way, "truck_restriction", 12, {class = key, value = way:Find(key)})
    end
  end
  local hazmat_class = find_hazmat_class(way)
  if hazmat_class then add_feature(way, "truck_restriction", 12, {class = hazmat_class}) end
end

local function add_road(way)
  local highway, link_count = way:Find("highway"):gsub("_link$", "")
  local road, service = ROAD_TYPES[highway], way:Find("service")
  if not road or has_flag(way, "area") or service == "parking_aisle" or service == "driveway" then return end

  local is_ramp = link_count > 0
  add_feature(way, "transportation", is_ramp and RAMP_MIN_ZOOM or road.line_zoom, {
    class = road.class,
    ramp = is_ramp and 1,
    oneway = way:Find("oneway") == "yes" and 1,
    brunnel = find_brunnel(way),
  })
  if road.class ~= "service" then add_truck_restrictions(way) end
  -- A label would wrap around a roundabout.
  if is_ramp or way:Find("junction") == "roundabout" then return end

  if road.name_zoom and way:Holds("name") then
    add_feature(way, "transportation_name", road.name_zoom, {class = road.class, name = way:Find("name")})
  end
  if road.ref_zoom and way:Holds("ref") then
    local first_ref = way:Find("ref"):match("[^;]*")
    add_feature(way, "transportation_name", road.ref_zoom, {class = road.class, ref = first_ref})
  end
end

local function add_area(way)
  local poi_attributes = find_poi_attributes(way)
  if poi_attributes then add_centroid(way, "poi", 13, poi_attributes) end

  local landuse, natural = way:Find("landuse"), way:Find("natural")
  local landcover_class =
    LANDCOVER_CLASSES[landuse] or LANDCOVER_CLASSES[natural] or LANDCOVER_CLASSES[way:Find("leisure")]
  if has_flag(way, "building") then
    local level_count = math.floor(tonumber(way:Find("building:levels")) or 2)
    add_polygon(way, "building", MAX_ZOOM, {render_height = level_count * METERS_PER_LEVEL})
  elseif natural == "water" or way:Find("waterway") == "riverbank" then
    local min_zoom = get_min_zoom_by_area(way)
    add_polygon(way, "water", min_zoom, {})
    if way:Find("water") == "lake" and way:Holds("name") then
      add_centroid(way, "water_name", math.min(MAX_ZOOM, min_zoom + 3), {name = way:Find("name")})
    end
  elseif landcover_class then
    add_polygon(way, "landcover", get_min_zoom_by_area(way), {class = landcover_class})
  elseif LANDUSE_CLASSES[landuse] then
    add_polygon(way, "landuse", get_min_zoom_by_area(way), {class = LANDUSE_CLASSES[landuse]})
  end
end

function node_function(node)
  local place, name, poi_attributes = node:Find("place"), node:Find("name"), find_poi_attributes(node)
  if PLACE_MIN_ZOOMS[place] then
    local population = tonumber(node:Find("population")) or 0
    add_feature(node, "place", PLACE_MIN_ZOOMS[place], {class = place, name = name, population = population})
  elseif poi_attributes then
    add_feature(node, "poi", 13, poi_attributes)
  elseif node:Find("highway") == "motorway_junction" then
    local attributes = {subclass = "junction", exit_ref = node:Find("ref"), exit_name = name}
    add_feature(node, "transportation_name", 12, attributes)
  end
end

function way_function(way)
  if way:Find("boundary") == "administrative" and way:Find("admin_level") == "2" then
    add_feature(way, "boundary", 6, {admin_level = 2})
  end

  local railway, waterway = way:Find("railway"), way:Find("waterway")
  if way:Holds("highway") then
    add_road(way)
  elseif has_flag(way, "tunnel") then
    return
  elseif railway == "rail" or railway == "light_rail" then
    if not way:Holds("service") then add_feature(way, "transportation", 11, {class = "rail"}) end
  elseif WATERWAY_MIN_ZOOMS[waterway] then
    add_feature(way, "waterway", WATERWAY_MIN_ZOOMS[waterway], {class = waterway, name = way:Find("name")})
  elseif way:IsClosed() then
    add_area(way)
  end
end
