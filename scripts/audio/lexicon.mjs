/**
 * Pronunciations that replace Festival's own, in its US phone set. A full stop
 * separates syllables and an apostrophe marks the stressed one.
 */
export const PRONUNCIATIONS = {
  aitch: "'ey ch",
  and: 'ax n d',
  ay: "'ey",
  doubleyou: "'d ah . b ax l . y uw",
  ee: "'iy",
  eff: "'eh f",
  ess: "'eh s",
  fantastic: "f ae n . 't ae . s t ih k",
  hooray: "hh uh . 'r ey",
  octopus: "'aa k . t ax . p uh s",
  thee: 'dh iy',
  violin: "v ay . ax . 'l ih n",
  xray: "'eh k s . r ey",
  yay: "'y ey",
  yoyo: "'y ow . y ow",
  zebra: "'z eh . b r ax",
  zed: "'z eh d",
};
