import type { Point } from '@relevo/domain/geo';
import type { Industry } from '@relevo/domain/roles';

// The businesses are fictional.

export interface SiteDefinition extends Point {
  name: string;
  industry: Industry;
  areaLabel: string;
  address: string;
  timeZone: string;
}

/** Has no shift but the check-in login's. */
export const CHECK_IN_SITE: SiteDefinition = {
  name: 'Fulton Market Fulfillment',
  industry: 'warehouse',
  areaLabel: 'West Loop, Chicago',
  address: '900 W Fulton Market, Chicago, IL 60607',
  timeZone: 'America/Chicago',
  lat: 41.8868,
  lng: -87.65,
};

export const DEPOT_SITE: SiteDefinition = {
  name: 'Canal Street Depot',
  industry: 'warehouse',
  areaLabel: 'South Loop, Chicago',
  address: '1200 S Canal St, Chicago, IL 60607',
  timeZone: 'America/Chicago',
  lat: 41.867,
  lng: -87.6393,
};

export const COLD_STORAGE_SITE: SiteDefinition = {
  name: 'Pilsen Cold Storage',
  industry: 'warehouse',
  areaLabel: 'Pilsen, Chicago',
  address: '2300 S Throop St, Chicago, IL 60608',
  timeZone: 'America/Chicago',
  lat: 41.8505,
  lng: -87.6588,
};

export const EVENT_HALL_SITE: SiteDefinition = {
  name: 'Harbor Hall',
  industry: 'hospitality',
  areaLabel: 'Streeterville, Chicago',
  address: '480 E Illinois St, Chicago, IL 60611',
  timeZone: 'America/Chicago',
  lat: 41.8911,
  lng: -87.6147,
};

export const BAR_SITE: SiteDefinition = {
  name: 'The Alder Room',
  industry: 'hospitality',
  areaLabel: 'Wicker Park, Chicago',
  address: '1540 N Milwaukee Ave, Chicago, IL 60622',
  timeZone: 'America/Chicago',
  lat: 41.9093,
  lng: -87.676,
};

export const HOTEL_SITE: SiteDefinition = {
  name: 'Lakefront Suites',
  industry: 'facilities',
  areaLabel: 'The Loop, Chicago',
  address: '230 N Michigan Ave, Chicago, IL 60601',
  timeZone: 'America/Chicago',
  lat: 41.8866,
  lng: -87.6248,
};

export const CITY_SITES: SiteDefinition[] = [
  DEPOT_SITE,
  COLD_STORAGE_SITE,
  EVENT_HALL_SITE,
  BAR_SITE,
  HOTEL_SITE,
  {
    name: 'Midway Plaisance Inn',
    industry: 'facilities',
    areaLabel: 'Hyde Park, Chicago',
    address: '1220 E 60th St, Chicago, IL 60637',
    timeZone: 'America/Chicago',
    lat: 41.7858,
    lng: -87.5955,
  },
  {
    name: 'Gowanus Parcel Hub',
    industry: 'warehouse',
    areaLabel: 'Red Hook, Brooklyn',
    address: '640 Columbia St, Brooklyn, NY 11231',
    timeZone: 'America/New_York',
    lat: 40.6716,
    lng: -74.0086,
  },
  {
    name: 'The Marlowe Terrace',
    industry: 'hospitality',
    areaLabel: 'Chelsea, New York',
    address: '520 W 25th St, New York, NY 10001',
    timeZone: 'America/New_York',
    lat: 40.7494,
    lng: -74.0042,
  },
  {
    name: 'Bryant House',
    industry: 'facilities',
    areaLabel: 'Midtown, New York',
    address: '45 W 38th St, New York, NY 10018',
    timeZone: 'America/New_York',
    lat: 40.7519,
    lng: -73.9849,
  },
  {
    name: 'Alameda Freight Yard',
    industry: 'warehouse',
    areaLabel: 'Arts District, Los Angeles',
    address: '780 S Alameda St, Los Angeles, CA 90021',
    timeZone: 'America/Los_Angeles',
    lat: 34.0332,
    lng: -118.2383,
  },
  {
    name: 'Jacaranda Pavilion',
    industry: 'hospitality',
    areaLabel: 'South Park, Los Angeles',
    address: '1150 S Olive St, Los Angeles, CA 90015',
    timeZone: 'America/Los_Angeles',
    lat: 34.0393,
    lng: -118.2619,
  },
  {
    name: 'Wilshire Palms Residences',
    industry: 'facilities',
    areaLabel: 'Koreatown, Los Angeles',
    address: '3400 Wilshire Blvd, Los Angeles, CA 90010',
    timeZone: 'America/Los_Angeles',
    lat: 34.0616,
    lng: -118.2975,
  },
  {
    name: 'Bayou City Logistics',
    industry: 'warehouse',
    areaLabel: 'East End, Houston',
    address: '3600 Navigation Blvd, Houston, TX 77003',
    timeZone: 'America/Chicago',
    lat: 29.7554,
    lng: -95.3334,
  },
  {
    name: 'Bluebonnet Ballroom',
    industry: 'hospitality',
    areaLabel: 'Downtown, Houston',
    address: '1600 Lamar St, Houston, TX 77010',
    timeZone: 'America/Chicago',
    lat: 29.7527,
    lng: -95.3603,
  },
  {
    name: 'Live Oak Tower',
    industry: 'facilities',
    areaLabel: 'Midtown, Houston',
    address: '2800 Main St, Houston, TX 77002',
    timeZone: 'America/Chicago',
    lat: 29.7433,
    lng: -95.3764,
  },
];
