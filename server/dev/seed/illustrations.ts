import sharp from 'sharp';

const SURFACE_COLORS = [
  '#1546D2',
  '#16855A',
  '#C9572B',
  '#0E8FB3',
  '#6A45C2',
  '#B3304E',
  '#3C8D2F',
];
const SCENES = [
  { sky: '#F6B283', glow: '#FFE3B8', hills: '#C58A68', ground: '#9C6B50' },
  { sky: '#141C33', glow: '#EEF2FF', hills: '#27335A', ground: '#0E1528' },
  { sky: '#9CCDF5', glow: '#FFF8D9', hills: '#6F9FB8', ground: '#4E7D62' },
] as const;

/** Returns a PNG of a court in perspective. Each club has its own surface color. */
export function drawCourtIllustration({
  clubIndex,
  photoIndex,
  hasGlassWalls,
}: {
  clubIndex: number;
  photoIndex: number;
  hasGlassWalls: boolean;
}): Promise<Buffer> {
  const variant = clubIndex + photoIndex;
  const { sky, glow, hills, ground } = SCENES[variant % SCENES.length] ?? SCENES[0];
  const ridge = Array.from(
    { length: 7 },
    (_, index) => `${index * 160},${150 + ((index * index * 37 + variant * 53) % 80)}`,
  );
  const walls = `<path d="M300 270V160H660V270M300 160 20 300V570L300 270M660 160 940 300V570L660 270M420 160V270M540 160V270M180 220V398M780 220V398"
    fill="#fff" fill-opacity=".12" stroke="#fff" stroke-opacity=".6" stroke-width="4"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="600">
    <rect width="960" height="600" fill="${sky}"/>
    <circle cx="${140 + ((variant * 210) % 680)}" cy="115" r="42" fill="${glow}"/>
    <polygon points="0,300 ${ridge.join(' ')} 960,300" fill="${hills}"/>
    <rect y="270" width="960" height="330" fill="${ground}"/>
    <polygon points="300,270 660,270 968,600 -8,600" fill="${SURFACE_COLORS[clubIndex % SURFACE_COLORS.length]}"/>
    ${hasGlassWalls ? walls : ''}
    <path d="M277 295H683M60 528H900M480 295V528" stroke="#fff" stroke-width="5" fill="none"/>
    <rect x="195" y="332" width="570" height="50" fill="#0C111D" fill-opacity=".6" stroke="#fff" stroke-width="4"/>
    <circle cx="${330 + ((variant * 97) % 320)}" cy="450" r="17" fill="#D7F541"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
