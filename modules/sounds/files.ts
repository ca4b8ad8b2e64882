import aurora from '@/assets/sounds/aurora.m4a';
import bowls from '@/assets/sounds/bowls.m4a';
import clock from '@/assets/sounds/clock.m4a';
import fire from '@/assets/sounds/fire.m4a';
import flute from '@/assets/sounds/flute.m4a';
import forest from '@/assets/sounds/forest.m4a';
import guitar from '@/assets/sounds/guitar.m4a';
import harp from '@/assets/sounds/harp.m4a';
import kalimba from '@/assets/sounds/kalimba.m4a';
import lofi from '@/assets/sounds/lofi.m4a';
import lullaby from '@/assets/sounds/lullaby.m4a';
import marimba from '@/assets/sounds/marimba.m4a';
import night from '@/assets/sounds/night.m4a';
import noise from '@/assets/sounds/noise.m4a';
import ocean from '@/assets/sounds/ocean.m4a';
import piano from '@/assets/sounds/piano.m4a';
import rain from '@/assets/sounds/rain.m4a';
import stream from '@/assets/sounds/stream.m4a';
import thunder from '@/assets/sounds/thunder.m4a';
import train from '@/assets/sounds/train.m4a';
import wind from '@/assets/sounds/wind.m4a';

export const SOUND_FILES = {
  aurora,
  bowls,
  clock,
  fire,
  flute,
  forest,
  guitar,
  harp,
  kalimba,
  lofi,
  lullaby,
  marimba,
  night,
  noise,
  ocean,
  piano,
  rain,
  stream,
  thunder,
  train,
  wind,
};
