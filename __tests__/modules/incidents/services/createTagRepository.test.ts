import {createIncident} from '../../../../test/createIncident';
import {failOperations} from '../../../../test/failOperations';
import {launchServices} from '../../../../test/launchServices';

const BUILT_IN_LABELS = ['Footsteps', 'Furniture dragging', 'Children running'];

function listLabels({tagRepository}): string[] {
  return tagRepository.listTags().map(tag => tag.label);
}

test('starts with the three built-in tags', async () => {
  expect(listLabels(await launchServices())).toEqual(BUILT_IN_LABELS);
});

test('lists added tags in their order after a relaunch', async () => {
  const app = await launchServices();

  app.tagRepository.addTag('Piano');
  app.tagRepository.addTag('Dog');

  expect(listLabels(await app.relaunch())).toEqual([
    ...BUILT_IN_LABELS,
    'Piano',
    'Dog',
  ]);
});

test('stores the normalised label', async () => {
  const {tagRepository} = await launchServices();

  const tag = tagRepository.addTag(' 망치  소리 🔨 '.normalize('NFD'));

  expect(tag.label).toBe('망치 소리 🔨');
});

test.each([
  [' ', 'empty'],
  ['a'.repeat(31), 'tooLong'],
  ['footsteps', 'duplicate'],
])('addTag rejects "%s" as %s', async (input, expectedError) => {
  const {tagRepository} = await launchServices();

  expect(() => tagRepository.addTag(input)).toThrow(expectedError);
});

test('the translation of a built-in label is a duplicate', async () => {
  const {tagRepository} = await launchServices();

  expect(tagRepository.validateLabel('발소리')).toBe('duplicate');
});

test('a tag can be renamed to its own label in another case', async () => {
  const {tagRepository} = await launchServices();
  const {id} = tagRepository.addTag('tv');

  expect(tagRepository.renameTag(id, 'TV').label).toBe('TV');
});

test('a tag cannot be renamed to the label of another', async () => {
  const {tagRepository} = await launchServices();
  const {id} = tagRepository.addTag('Piano');

  expect(() => tagRepository.renameTag(id, 'Footsteps')).toThrow('duplicate');
});

test('built-in labels follow the language until they are renamed', async () => {
  const app = await launchServices();
  app.tagRepository.renameTag('footsteps', 'Stomping');

  app.settingsRepository.updateSettings({locale: 'ko'});

  expect(listLabels(app)).toEqual([
    'Stomping',
    '가구 끄는 소리',
    '아이 뛰는 소리',
  ]);
});

test('saving a built-in label unchanged keeps it translated', async () => {
  const app = await launchServices();
  app.tagRepository.renameTag('footsteps', 'Footsteps ');

  app.settingsRepository.updateSettings({locale: 'ko'});

  expect(listLabels(app)[0]).toBe('발소리');
});

test('a renamed built-in tag cannot be deleted', async () => {
  const {tagRepository} = await launchServices();
  tagRepository.renameTag('footsteps', 'Stomping');

  await expect(tagRepository.deleteTag('footsteps')).rejects.toThrow(
    'built in',
  );
});

test('an invalid stored tag does not hide the others', async () => {
  const app = await launchServices();
  app.tagRepository.addTag('Piano');

  app.device.stores.general.set('tag/invalid', '{"id": ');

  expect(listLabels(app)).toEqual([...BUILT_IN_LABELS, 'Piano']);
});

describe('deleteTag', () => {
  async function launchWithTaggedIncidents() {
    const app = await launchServices();
    const {id: tagId} = app.tagRepository.addTag('Piano');
    const incidents = [
      createIncident({startedAt: '2025-01-01T02:00Z', tagIds: [tagId]}),
      createIncident({tagIds: ['footsteps', tagId]}),
    ];
    incidents.forEach(incident =>
      app.incidentRepository.addIncident(incident, []),
    );
    return {app, tagId};
  }

  test('removes the tag from the list', async () => {
    const {app, tagId} = await launchWithTaggedIncidents();

    await app.tagRepository.deleteTag(tagId);

    expect(listLabels(app)).toEqual(BUILT_IN_LABELS);
  });

  test('removes only that tag from every incident', async () => {
    const {app, tagId} = await launchWithTaggedIncidents();

    await app.tagRepository.deleteTag(tagId);

    expect(app.listIncidents().map(incident => incident.tagIds)).toEqual([
      [],
      ['footsteps'],
    ]);
  });

  test('lets a timer run while it changes many incidents', async () => {
    const {app, tagId} = await launchWithTaggedIncidents();
    for (let index = 0; index < 300; index += 1) {
      app.incidentRepository.addIncident(createIncident({tagIds: [tagId]}), []);
    }
    const timerCallback = jest.fn();
    setTimeout(timerCallback, 0);

    await app.tagRepository.deleteTag(tagId);

    expect(timerCallback).toHaveBeenCalled();
  });

  test('keeps the tag if an incident cannot be written', async () => {
    const {app, tagId} = await launchWithTaggedIncidents();
    failOperations(
      app.device,
      ({isWrite, target}) => isWrite && target.startsWith('incidents/'),
    );

    await expect(app.tagRepository.deleteTag(tagId)).rejects.toThrow();

    expect(listLabels(app)).toContain('Piano');
  });
});
