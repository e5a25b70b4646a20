import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { PostureDrawing } from '@/components/drawings/PostureDrawing';
import { POSTURE_SCENES } from '@/components/drawings/postureScenes';
import { WuduDrawing } from '@/components/drawings/WuduDrawing';
import { WUDU_SCENES } from '@/components/drawings/wuduScenes';
import { DRAWING_PALETTES } from '@/constants/drawingPalette';
import { renderInApp } from '@/tests/support/renderInApp';

const drawings = [
  ...Object.keys(POSTURE_SCENES).map((name) => (
    <PostureDrawing key={name} posture={name} size={200} label={name} />
  )),
  ...Object.keys(WUDU_SCENES).map((name) => (
    <WuduDrawing key={`wudu ${name}`} stage={name} size={200} label={`wudu ${name}`} />
  )),
];

const pathsOf = (image) => image.findAllByType(Path).map((path) => path.props);
const placementsOf = (image) =>
  image.findAll((node) => node.props.transform).map((node) => node.props.transform);

test('each posture and wudu stage is a labelled image unlike any other', async () => {
  await renderInApp(<>{drawings}</>);

  const pictures = drawings.map(({ key }) => {
    const image = screen.getByRole('img', { name: key });
    return JSON.stringify([pathsOf(image).map(({ d }) => d), placementsOf(image)]);
  });

  expect(new Set(pictures).size).toBe(25);
  expect(pictures.join()).not.toMatch(/NaN|undefined/);
});

test.each(['light', 'dark'])('the figure takes the colours of the %s theme', async (theme) => {
  await renderInApp(drawings[0], { records: { preferences: { theme } } });

  const fills = pathsOf(screen.getByRole('img')).map(({ fill }) => fill);

  expect(fills).toContain(DRAWING_PALETTES[theme].cloth[0]);
  expect(fills).toContain(DRAWING_PALETTES[theme].skin[0]);
});
