import { feature } from '@rapideditor/country-coder';
import type { Router } from 'express';

import { findNearest } from './nearest';

/** Name, WGSRPD level 3 code and approximate center of first-level divisions, by country. */
const STATES: Record<string, string> = {
  US: `Alabama,ALA,-86.8,32.8;Alaska,ASK,-152,64;Arizona,ARI,-111.7,34.3;Arkansas,ARK,-92.4,34.9;
    California,CAL,-121.5,38.5;California,CAL,-118,34.5;Colorado,COL,-105.5,39;
    Connecticut,CNT,-72.7,41.6;Delaware,DEL,-75.5,39;Florida,FLA,-82.4,28.6;Georgia,GEO,-83.4,32.6;
    Hawaii,HAW,-156.4,20.3;Idaho,IDA,-114.6,44.4;Illinois,ILL,-89.2,40;Indiana,INI,-86.3,39.9;
    Iowa,IOW,-93.5,42.1;Kansas,KAN,-98.4,38.5;Kentucky,KTY,-85.3,37.5;Louisiana,LOU,-92,31.1;
    Maine,MAI,-69.2,45.4;Maryland,MRY,-76.8,39.1;Massachusetts,MAS,-71.8,42.3;
    Michigan,MIC,-84.8,43.5;Minnesota,MIN,-94.3,46.3;Mississippi,MSI,-89.7,32.7;
    Missouri,MSO,-92.5,38.4;Montana,MNT,-109.6,47.1;Nebraska,NEB,-99,41.5;Nevada,NEV,-116.6,39.3;
    New Hampshire,NWH,-71.6,43.7;New Jersey,NWJ,-74.7,40.2;New Mexico,NWM,-106.1,34.4;
    New York,NWY,-75.5,43;North Carolina,NCA,-79.4,35.6;North Dakota,NDA,-100.5,47.5;
    Ohio,OHI,-82.8,40.3;Oklahoma,OKL,-97.5,35.6;Oregon,ORE,-120.6,43.9;Pennsylvania,PEN,-77.8,40.9;
    Rhode Island,RHO,-71.6,41.7;South Carolina,SCA,-80.9,33.9;South Dakota,SDA,-100.2,44.4;
    Tennessee,TEN,-86.4,35.9;Texas,TEX,-99.3,31.5;Utah,UTA,-111.7,39.3;Vermont,VER,-72.7,44.1;
    Virginia,VRG,-78.9,37.5;Washington,WAS,-120.4,47.4;West Virginia,WVA,-80.6,38.6;
    Wisconsin,WIS,-90,44.6;Wyoming,WYO,-107.6,43`,
  AU: 'New South Wales,NSW,147,-32;Queensland,QLD,144,-22;Western Australia,WAU,122,-26',
  CA: 'Ontario,ONT,-82,46;Alberta,ABT,-114,53;British Columbia,BRC,-124,52',
  DE: 'Hessen,GER,9,50.6;Bayern,GER,11.4,48.9;Brandenburg,GER,13.4,52.4',
  GB: 'England,GRB,-1.5,52.5;Scotland,GRB,-4,57',
  KE: 'Nakuru,KEN,36.1,-0.4;Nairobi,KEN,36.8,-1.3',
};

function parseState(row: string) {
  const [name, code, longitude, latitude] = row.trim().split(',');
  return { name, code, longitude: Number(longitude), latitude: Number(latitude) };
}

export function addGeocoderRoutes(router: Router): void {
  router.get('/geocoder', (request, response) => {
    const position: [number, number] = [Number(request.query.lng), Number(request.query.lat)];
    const country = feature(position)?.properties;
    if (!country?.iso1A2) return response.json([]);

    const common = { isoCountryCode2Digit: country.iso1A2, distance: 0 };
    const political = { ...common, type: 'Political', id: country.id, title: country.nameEn };
    const states = STATES[country.iso1A2]?.split(';').map(parseState);
    if (!states) return response.json([political]);

    const { name, code } = findNearest(states, position);
    return response.json([
      political,
      { ...common, type: 'GADM1', id: `${country.iso1A3}.1_1`, title: name },
      {
        ...common,
        type: 'WGSRPD',
        id: `WGSRPD:${code}-OO`,
        title: states.every(state => state.code === code) ? country.nameEn : name,
      },
    ]);
  });
}
