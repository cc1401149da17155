import bulwarkCloseup from './photos/bulwark-closeup.jpg';
import bulwarkCover from './photos/bulwark-cover.jpg';
import dockhandCover from './photos/dockhand-cover.jpg';
import emberCover from './photos/ember-cover.jpg';
import emberRunners from './photos/ember-runners.jpg';
import glacierCover from './photos/glacier-cover.jpg';
import kestrelAssembly from './photos/kestrel-assembly.jpg';
import kestrelCloseup from './photos/kestrel-closeup.jpg';
import kestrelCover from './photos/kestrel-cover.jpg';
import kestrelPrimer from './photos/kestrel-primer.jpg';
import kestrelRear from './photos/kestrel-rear.jpg';
import kestrelRunners from './photos/kestrel-runners.jpg';
import nocturneCover from './photos/nocturne-cover.jpg';
import tankCover from './photos/tank-cover.jpg';

/** Original 3D renders of fictional kits. */
export const SAMPLE_PHOTOS = {
  bulwarkCloseup,
  bulwarkCover,
  dockhandCover,
  emberCover,
  emberRunners,
  glacierCover,
  kestrelAssembly,
  kestrelCloseup,
  kestrelCover,
  kestrelPrimer,
  kestrelRear,
  kestrelRunners,
  nocturneCover,
  tankCover,
};

/** `missing` creates a photo row without a file. */
export type SamplePhotoName = keyof typeof SAMPLE_PHOTOS | 'missing';
