import { attendance } from './attendance';
import { bookings } from './bookings';
import { common } from './common';
import { earnings } from './earnings';
import { feed } from './feed';
import { notices } from './notices';
import { privacy } from './privacy';
import { profile } from './profile';
import { reputation } from './reputation';
import { reviews } from './reviews';
import { roles } from './roles';
import { shift } from './shift';
import { signIn } from './sign-in';

export const es = {
  common,
  signIn,
  profile,
  roles,
  feed,
  shift,
  bookings,
  notices,
  attendance,
  reputation,
  earnings,
  privacy,
  reviews,
};
