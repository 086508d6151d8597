export const SCENE_WIDTH = 358;
export const SCENE_HEIGHT = 104;

/** SVG paths, from back to front. A landscape is decoration and shows no real skyline. */
interface Landscape {
    paletteName: 'green' | 'desert';
    ridge: string;
    ridgeShade: string;
    ground: string;
    foreground: string;
}

const ROLLING_GROUND = 'M0 93Q60 89 130 91T250 90T358 93V104H0Z';
const LOW_FOREGROUND = 'M0 98Q40 94 96 99T210 100T358 96V104H0Z';

const TREE_LINE = Array.from({ length: 52 }, (_, index) => {
    const height = 12 + ((index * 7) % 5) + 3 * Math.sin(index / 3);
    return `M${index * 7 - 4} 104l5 ${-height.toFixed(1)}l5 ${height.toFixed(1)}Z`;
}).join('');

const WAVES = `M0 100${'q9 3 18 -1q9 4 18 1'.repeat(10)}V104H0Z`;

const MOUNTAINS: Landscape = {
    paletteName: 'green',
    ridge: 'M52 94L94 78L112 82L142 58L164 75L176 70L192 78L210 56L238 76L256 72L284 84L310 94Z',
    ridgeShade:
        'M142 58L164 75L176 70L192 78L174 94H148L139 74ZM210 56L238 76L256 72L284 84L276 94H216L205 74ZM94 78L112 82L104 94H96Z',
    ground: ROLLING_GROUND,
    foreground: TREE_LINE,
};

const BARE_MOUNTAINS: Landscape = { ...MOUNTAINS, foreground: LOW_FOREGROUND };

const FOREST: Landscape = {
    paletteName: 'green',
    ridge: 'M48 95Q84 84 108 74T160 72T214 66T264 76T312 95Z',
    ridgeShade: 'M84 95Q120 78 150 81T204 80T250 81T300 95Z',
    ground: ROLLING_GROUND,
    foreground: TREE_LINE,
};

const DESERT: Landscape = {
    paletteName: 'desert',
    ridge: 'M58 94L92 82L97 66L104 63H146L151 66L155 80L176 87L190 81L193 60L198 57L203 60L205 79L222 86L234 81L238 70H266L271 82L302 94Z',
    ridgeShade:
        'M134 63H146L151 66L155 80L176 87L170 94H146L137 80ZM198 57L203 60L205 79L222 86L218 94H206L199 79ZM257 70H266L271 82L302 94H268L259 82Z',
    ground: ROLLING_GROUND,
    foreground: LOW_FOREGROUND,
};

const COAST: Landscape = {
    paletteName: 'green',
    ridge: 'M84 93Q104 88 120 80T156 78T192 85T216 93ZM228 93Q244 82 258 85T282 93Z',
    ridgeShade: 'M138 74Q147 74 156 78T192 85T216 93H156Q142 86 138 74ZM252 84Q268 86 282 93H260Z',
    ground: 'M0 92H358V104H0Z',
    foreground: WAVES,
};

const PARK_LANDSCAPES: [parkIds: string[], landscape: Landscape][] = [
    [['arch', 'badl', 'bibe', 'blca', 'brca', 'cany', 'care', 'cave', 'deva', 'grca'], DESERT],
    [['grsa', 'gumo', 'jotr', 'meve', 'pefo', 'pinn', 'sagu', 'thro', 'whsa', 'zion'], DESERT],
    [['acad', 'cong', 'cuva', 'grsm', 'hosp', 'isro', 'jeff'], FOREST],
    [['maca', 'neri', 'redw', 'shen', 'voya', 'wica'], FOREST],
    [['bisc', 'chis', 'drto', 'ever', 'indu', 'npsa', 'viis'], COAST],
    [['dena', 'gaar', 'hale', 'havo', 'kova'], BARE_MOUNTAINS],
];

export function getLandscape(parkId: string): Landscape {
    const match = PARK_LANDSCAPES.find(([parkIds]) => parkIds.includes(parkId));
    return match?.[1] ?? MOUNTAINS;
}
