import car from '@iconify/icons-noto/automobile';
import hand from '@iconify/icons-noto/backhand-index-pointing-up';
import balloon from '@iconify/icons-noto/balloon';
import butterfly from '@iconify/icons-noto/butterfly';
import carrot from '@iconify/icons-noto/carrot';
import cat from '@iconify/icons-noto/cat';
import cookie from '@iconify/icons-noto/cookie';
import dog from '@iconify/icons-noto/dog';
import duck from '@iconify/icons-noto/duck';
import egg from '@iconify/icons-noto/egg';
import fish from '@iconify/icons-noto/fish';
import gallery from '@iconify/icons-noto/framed-picture';
import chick from '@iconify/icons-noto/front-facing-baby-chick';
import goat from '@iconify/icons-noto/goat';
import horse from '@iconify/icons-noto/horse';
import jellyfish from '@iconify/icons-noto/jellyfish';
import kite from '@iconify/icons-noto/kite';
import insect from '@iconify/icons-noto/lady-beetle';
import lion from '@iconify/icons-noto/lion';
import monkey from '@iconify/icons-noto/monkey';
import nest from '@iconify/icons-noto/nest-with-eggs';
import octopus from '@iconify/icons-noto/octopus';
import parcel from '@iconify/icons-noto/package';
import pig from '@iconify/icons-noto/pig';
import queen from '@iconify/icons-noto/princess';
import rabbit from '@iconify/icons-noto/rabbit';
import apple from '@iconify/icons-noto/red-apple';
import ball from '@iconify/icons-noto/soccer-ball';
import star from '@iconify/icons-noto/star';
import strawberry from '@iconify/icons-noto/strawberry';
import sun from '@iconify/icons-noto/sun';
import flower from '@iconify/icons-noto/sunflower';
import teddy from '@iconify/icons-noto/teddy-bear';
import turtle from '@iconify/icons-noto/turtle';
import umbrella from '@iconify/icons-noto/umbrella';
import violin from '@iconify/icons-noto/violin';
import watermelon from '@iconify/icons-noto/watermelon';
import xRay from '@iconify/icons-noto/x-ray';
import yoYo from '@iconify/icons-noto/yo-yo';
import zebra from '@iconify/icons-noto/zebra';

/** Noto Emoji as { width, height, body }, keyed by an item's pictureAsset or an interface name. */
export const PICTURES = {
  apple,
  ball,
  balloon,
  butterfly,
  car,
  carrot,
  cat,
  chick,
  cookie,
  dog,
  duck,
  egg,
  fish,
  flower,
  gallery,
  goat,
  hand,
  horse,
  insect,
  jellyfish,
  kite,
  lion,
  monkey,
  nest,
  octopus,
  parcel,
  pig,
  queen,
  rabbit,
  star,
  strawberry,
  sun,
  teddy,
  turtle,
  umbrella,
  violin,
  watermelon,
  x_ray: xRay,
  yo_yo: yoYo,
  zebra,
};
