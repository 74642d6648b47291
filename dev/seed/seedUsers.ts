export const SEED_PASSWORD = 'prairie-clover';

function defineSeedUser(
  name: string,
  handle: string,
  displayName: string,
  region: string,
  points: number,
) {
  return {
    userId: `seed-${name}`,
    email: `${name}@wildacre.example`,
    handle,
    displayName,
    region,
    points,
  };
}

/** Fictional people. Maya is below the 500 points of a consultation; Ruth is above. */
export const SEED_USERS = {
  maya: defineSeedUser('maya', 'mayah', 'Maya Hansen', 'Story County, Iowa', 400),
  ruth: defineSeedUser('ruth', 'rutholsen', 'Ruth Olsen', 'Boone County, Iowa', 1840),
  tom: defineSeedUser('tom', 'tbecker', 'Tom Becker', 'Hamilton County, Iowa', 1615),
  ana: defineSeedUser('ana', 'ananunez', 'Ana Núñez', 'Sonoma County, California', 1390),
  david: defineSeedUser('david', 'dkim', 'David Kim', 'Polk County, Iowa', 1120),
  grace: defineSeedUser('grace', 'gracew', 'Grace Walker', 'Dane County, Wisconsin', 985),
  sam: defineSeedUser('sam', 'sampatel', 'Sam Patel', 'Linn County, Iowa', 860),
  lena: defineSeedUser('lena', 'lenaj', 'Lena Jensen', 'Rice County, Minnesota', 745),
  wanjiru: defineSeedUser('wanjiru', 'wanjiru', 'Wanjiru Kamau', 'Nakuru, Kenya', 620),
  jonas: defineSeedUser('jonas', 'jonasw', 'Jonas Weber', 'Hesse, Germany', 425),
  eli: defineSeedUser('eli', 'elib', 'Eli Brooks', 'Albemarle County, Virginia', 210),
};
export type SeedUser = (typeof SEED_USERS)['maya'];
