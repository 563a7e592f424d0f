import { box, dot, GOLD, INK, line, mirrored, oval, PINK, shape, tilted, WHITE } from './pen';

// Each figure lists its parts from back to front, on a canvas of 100 by 100.

const cat = ({ body, dark, pale, eyes, isAwake }) => [
  mirrored(shape('M15 48Q10 24 17 12Q20 9 24 11Q36 16 44 28Z', body), shape('M20 34Q18 24 21 18Q29 22 33 28Z', pale)),
  oval(50, 57, 39, 33, body),
  line('M50 26v9M41 27l1 6M59 27l-1 6', dark, 3.4),
  eyes([34, 52, 9.5, 1, 0.5], [66, 52, 9.5, 1, 0.5]),
  isAwake && shape('M23 50V41H45V50ZM55 49V41H77V46Z', body) + line('M24 50H44M56 49L76 46'),
  mirrored(oval(43, 70, 10, 8, pale), line('M24 67L5 63M24 73L7 77', dark, 2.2)),
  shape('M55 74l3 7 3-8Z', WHITE),
  line('M50 66v3q-4 7-11 2M50 69q7 8 15-2'),
  shape('M45 62h10q1 3-5 6q-6-3-5-6Z', INK),
];

const frog = ({ body, dark, pale, eyes }) => [
  mirrored(oval(24, 88, 13, 5, dark)),
  oval(50, 63, 42, 27, body),
  mirrored(dot(27, 38, 16, body)),
  shape('M22 78Q50 70 78 78Q67 90 50 90Q33 90 22 78Z', pale),
  tilted(8, 52, 26, shape('M40 30L37 11L45 18L51 7L57 18L65 11L62 30Q51 33 40 30Z', GOLD), dot(51, 24, 2.6, PINK)),
  eyes([27, 38, 11, 0.8, 0], [73, 38, 11, -0.8, -0.7]),
  shape('M54 69L68 67Q72 82 63 83Q55 84 54 69Z', PINK),
  line('M22 61Q50 77 78 61M19 63l5-5M81 63l-5-5M61 70l1 6'),
  mirrored(dot(46, 55, 1.6, dark)),
];

const octopus = ({ body, dark, pale, eyes }) => [
  mirrored(line('M40 68Q38 90 27 87', dark, 10)),
  line('M28 64Q20 80 10 72M72 64Q90 70 89 52', body, 11),
  line('M47 70Q50 84 44 90M58 70Q56 84 63 90', body, 10),
  oval(50, 50, 31, 28, body),
  tilted(
    -12,
    46,
    24,
    shape('M31 24Q31 5 47 5Q63 5 63 24Z', dark),
    box(31, 17, 32, 5, 0, pale),
    box(23, 22, 48, 5.5, 3, dark),
  ),
  eyes([38, 46, 7.5, 0.4, 0], [61, 45, 9.5, -0.3, 0]),
  line('M61 34a11 11 0 1 0 .1 0M72 47q5 10 1 19', INK, 1.8),
  mirrored(shape('M50 59Q43 55 38 61Q34 64 30 59Q31 70 41 68Q47 67 50 63Z', INK)),
];

const owl = ({ body, dark, pale, eyes }) => [
  mirrored(line('M38 88v5M43 88v5', GOLD, 4), tilted(18, 16, 64, oval(16, 64, 9, 19, dark))),
  shape(
    'M16 12Q28 20 36 20Q50 16 64 20Q72 20 84 12Q87 24 82 33Q88 48 85 62Q80 90 50 90Q20 90 15 62Q12 48 18 33Q13 24 16 12Z',
    body,
  ),
  oval(50, 75, 21, 14, pale),
  mirrored(dot(34, 44, 15, pale)),
  eyes([34, 44, 11, 0.7, 0.2], [66, 44, 11, -0.7, 0.2]),
  mirrored(line('M34 29a15 15 0 1 0 .1 0M19 42l-4-2')),
  line('M25 25l17 3M58 24q8-7 17-2', dark, 3.4),
  shape('M43 55Q50 49 57 55L50 66Z', GOLD),
  mirrored(shape('M50 76L38 70Q35 76 38 82Z', dark)),
  dot(50, 76, 3.4, INK),
];

const dinosaur = ({ body, dark, pale, eyes }) => [
  shape('M28 30L13 31L21 43L9 49L21 57L11 65L24 70Z', dark),
  shape('M30 91Q8 92 3 73Q12 80 21 75L21 46Q21 23 46 23Q60 23 66 33H76Q93 33 93 51Q93 70 70 70Q74 82 68 91Z', body),
  shape('M48 91Q44 74 56 70H70Q74 82 68 91Z', pale),
  tilted(
    -16,
    40,
    26,
    shape('M30 27L41 5L52 27Q41 30 30 27Z', GOLD),
    line('M37 16l8 2M34 23l14 1', PINK, 2.6),
    dot(41, 5, 3.6, PINK),
  ),
  eyes([40, 40, 8.5, 0.7, 0], [59, 38, 7.5, 0.7, 0]),
  shape('M42 54Q64 58 91 54Q87 66 66 66Q48 66 42 54Z', INK),
  shape('M50 55l4 6 4-5 5 6 4-6 5 6 4-6 4 5 4-6Q66 57 50 55Z', WHITE),
  dot(79, 42, 1.9, dark) + dot(86, 44, 1.9, dark),
  line('M36 76l8 3m0 0l3-3m-3 3l1 4M71 77l7-1m0 0l2-3m-2 3l3 2', dark, 3.4),
];

const robot = ({ body, dark, pale, eyes }) => [
  line('M50 28l-5-4 10-4-8-4 12-5', dark, 2.8),
  dot(62, 9, 5.5, GOLD),
  box(30, 78, 40, 15, 6, dark),
  tilted(
    -6,
    50,
    55,
    mirrored(box(7, 45, 12, 20, 5, dark)),
    box(15, 27, 70, 55, 16, body),
    box(22, 35, 56, 26, 12, pale),
    eyes([37, 48, 10, -0.5, -0.5], [64, 48, 7, 0.8, 0.6]),
    box(33, 65, 34, 11, 5, INK),
    shape('M37 66h6v5h-6zM45 66h6v5h-6zM57 66h6v5h-6z', WHITE),
    mirrored(dot(24, 71, 2, dark)),
  ),
];

const rabbit = ({ body, dark, pale, eyes }) => [
  tilted(-10, 35, 40, oval(35, 24, 10, 22, body), oval(35, 25, 4.6, 15, pale)),
  line('M62 42Q62 22 70 18', body, 18),
  line('M63 36Q63 28 66 25', pale, 7),
  shape('M66 10Q82 5 90 22Q95 36 89 39Q80 40 72 26Q62 18 66 10Z', dark),
  shape('M50 35Q76 35 80 60Q88 68 83 78Q76 93 50 93Q24 93 17 78Q12 68 20 60Q24 35 50 35Z', body),
  eyes([37, 56, 8.5, 0.9, 0.3], [63, 56, 8.5, -0.9, 0.3]),
  box(42, 73, 16, 14, 3.5, INK) + box(43.5, 73, 6, 12.5, 2, WHITE) + box(50.5, 73, 6, 12.5, 2, WHITE),
  mirrored(oval(42, 72, 10, 6.5, pale), dot(37, 71, 1, dark), dot(41, 74, 1, dark)),
  shape('M45 65q5-3 10 0q0 4-5 6q-5-2-5-6Z', INK),
];

const alien = ({ body, dark, pale, eyes }) => [
  line('M34 48Q24 42 22 28M50 44V20M66 48Q76 42 78 28', body, 7),
  dot(22, 27, 12.5, body) + dot(50, 17, 13.5, body) + dot(78, 27, 12.5, body),
  shape('M20 76Q18 39 50 39Q82 39 80 76Z', body),
  eyes([22, 27, 9, -1, 0.2], [50, 17, 10, 0, -1], [78, 27, 9, 1, 0.6]),
  shape('M35 53Q50 57 65 53Q63 69 50 69Q37 69 35 53Z', INK),
  shape('M43 67Q50 60 57 67Q50 71 43 67Z', PINK) + box(51, 54.5, 7, 6, 2, WHITE),
  oval(50, 86, 22, 8, pale),
  shape('M20 71Q50 77 80 71Q95 74 95 79Q90 89 50 89Q10 89 5 79Q5 74 20 71Z', dark),
  mirrored(dot(18, 79.5, 2.6, GOLD), dot(39, 82, 2.6, GOLD)),
];

const walrus = ({ body, dark, pale, eyes }) => [
  mirrored(tilted(-18, 16, 85, oval(16, 85, 13, 6.5, dark))),
  shape('M15 80Q13 22 50 22Q87 22 85 80Q84 92 50 92Q16 92 15 80Z', body),
  tilted(
    10,
    54,
    22,
    shape('M36 23L31 12Q53 0 75 12L70 23Z', '#DCE4F2'),
    box(33, 20, 40, 7, 3.5, dark),
    dot(53, 14, 3.2, GOLD),
  ),
  eyes([37, 43, 7, 0.3, 0.2], [63, 43, 7, -0.3, 0.2]),
  oval(50, 71, 7, 5, INK),
  line('M36 68Q34 80 39 89Q43 80 43 68M57 68Q57 76 60 81L64 78V68', dark, 2.4),
  shape('M36 68Q34 80 39 89Q43 80 43 68ZM57 68Q57 76 60 81L64 78V68Z', WHITE),
  mirrored(oval(37.5, 62, 15, 11, pale), dot(30, 61, 1.3, dark), dot(36, 66, 1.3, dark), dot(38, 60, 1.3, dark)),
  shape('M42 53Q50 48 58 53Q57 60 50 61Q43 60 42 53Z', INK),
];

const cactus = ({ body, dark, pale, eyes }) => [
  line('M30 60H21Q12 60 12 50V42M70 54H79Q88 54 88 44V32', body, 13),
  box(25, 14, 50, 70, 25, body),
  line('M6 43l-3-1M6 52l-3 1M94 34l3-1M94 44l3 1M27 25l-4-3M34 68l-2-3M67 67l2-3M43 22v-3', dark, 2.2),
  [0, 72, 144, 216, 288].map((turn) => tilted(turn, 64, 16, dot(64, 10, 5, PINK))).join(''),
  dot(64, 16, 3.8, GOLD),
  eyes([39, 40, 8, 0.2, -0.3], [61, 40, 8, -0.2, -0.3]),
  mirrored(oval(32, 53, 4, 2.6, pale)),
  shape('M40 52H60Q60 65 50 65Q40 65 40 52Z', INK),
  shape('M44 62Q50 56 56 62Q50 67 44 62Z', PINK),
  shape('M27 80H73L69 93Q68 96 64 96H36Q32 96 31 93Z', dark),
  box(22, 73, 56, 10, 4, pale),
];

/** A member's `character` is an index into this order, so new figures go last. */
export const FIGURES = { cat, frog, octopus, owl, dinosaur, robot, rabbit, alien, walrus, cactus };
