/**
 * The kinds of place. `tags` are OpenStreetMap's, where a named value beats a `*`. `phrases` are what people type to
 * find the nearest. A `landmark` is labelled from further out, and ranks higher; a `minor` one ranks lower.
 */
export const KINDS = {
  school: {
    tags: 'amenity=school',
    phrases: ['school', 'primary school', 'secondary school', 'high school', 'elementary school', 'middle school'],
    landmark: true,
  },
  nursery: {
    tags: 'amenity=kindergarten,childcare',
    phrases: ['nursery', 'kindergarten', 'preschool', 'daycare', 'day care', 'childcare'],
  },
  college: { tags: 'amenity=college,university', phrases: ['college', 'university'], landmark: true },
  hospital: { tags: 'amenity=hospital', phrases: ['hospital'], landmark: true },
  doctor: { tags: 'amenity=doctors,clinic', phrases: ['doctor', 'clinic', 'surgery', 'health centre'] },
  dentist: { tags: 'amenity=dentist', phrases: ['dentist'] },
  pharmacy: { tags: 'amenity=pharmacy', phrases: ['pharmacy', 'chemist', 'drugstore'] },
  careHome: { tags: 'amenity=nursing_home,social_facility', phrases: ['care home', 'nursing home'] },
  library: { tags: 'amenity=library', phrases: ['library'], landmark: true },
  worship: { tags: 'amenity=place_of_worship', phrases: ['church', 'mosque', 'synagogue', 'temple'] },
  food: { tags: 'amenity=restaurant,cafe,fast_food,pub,bar,ice_cream', phrases: ['restaurant', 'cafe', 'pub'] },
  culture: {
    tags: 'amenity=theatre,cinema,arts_centre,community_centre,music_school tourism=museum,gallery,zoo,theme_park',
    phrases: ['museum', 'theatre', 'theater', 'cinema'],
  },
  police: { tags: 'amenity=police', phrases: ['police', 'police station'] },
  parking: { tags: 'amenity=parking,parking_entrance,bicycle_rental,taxi', phrases: ['parking'], minor: true },
  pool: {
    tags: 'leisure=swimming_pool,water_park amenity=swimming_pool,public_bath',
    phrases: ['pool', 'swimming pool', 'swimming'],
    landmark: true,
  },
  sports: {
    tags: 'leisure=sports_centre,sports_hall,stadium,pitch,fitness_centre,ice_rink,golf_course,track,dance',
    phrases: ['sports', 'sports centre', 'gym', 'stadium'],
  },
  playground: { tags: 'leisure=playground', phrases: ['playground'] },
  park: {
    tags: 'leisure=park,garden,nature_reserve,common landuse=recreation_ground,village_green',
    phrases: ['park'],
    landmark: true,
  },
  station: {
    tags: 'railway=station,halt amenity=bus_station,ferry_terminal aeroway=aerodrome public_transport=station',
    phrases: ['station', 'train station', 'railway station', 'metro', 'subway'],
    landmark: true,
  },
  stop: { tags: 'highway=bus_stop railway=tram_stop', phrases: ['bus stop', 'tram stop'], minor: true },
  supermarket: { tags: 'shop=supermarket,convenience', phrases: ['supermarket', 'grocery'] },
  shop: { tags: 'shop=* amenity=marketplace', phrases: ['shop'] },
  hotel: { tags: 'tourism=hotel,hostel,guest_house,motel,camp_site', phrases: ['hotel'] },
  square: { tags: 'place=square highway=pedestrian' },
  nature: { tags: 'natural=water,wood,beach,peak,bay,heath landuse=forest,cemetery,allotments place=island,islet' },
  town: { tags: 'place=city,town,village' },
  district: { tags: 'place=borough,suburb,quarter,neighbourhood,hamlet' },
  office: { tags: 'office=* craft=*' },
  place: { tags: 'amenity=* leisure=* tourism=* healthcare=* historic=* club=* place=locality,farm,isolated_dwelling' },
  building: { tags: 'building=*' },
  street: {},
  address: {},
};

export const isSettlement = ({ kind }) => kind === 'town' || kind === 'district';
