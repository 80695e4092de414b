/**
 * Pronunciations that replace Festival's own, in its US phone set. A full stop
 * separates syllables and an apostrophe marks the stressed one.
 */
export const PRONUNCIATIONS = {
  aitch: "'ey ch",
  ay: "'ey",
  ee: "'iy",
  eff: "'eh f",
  ess: "'eh s",
  fantastic: "f ae n . 't ae . s t ih k",
  hooray: "hh uh . 'r ey",
  violin: "v ay . ax . 'l ih n",
  xray: "'eh k s . r ey",
  yay: "'y ey",
  yoyo: "'y ow . y ow",
  zebra: "'z eh . b r ax",
  zed: "'z eh d",
};
