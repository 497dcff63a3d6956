import { act, fireEvent, screen } from '@testing-library/react-native';

import { getBatchBalance } from '@/domain/milk';
import {
  BABY_ID,
  buildBaby,
  buildBottleFeed,
  buildId,
  buildMilkBatch,
  buildSymptom,
} from '@/testing/factories';
import { fillPicker, pressByRole, renderApp } from '@/testing/renderApp';

const EDIT_ROUTE = `/baby?id=${BABY_ID}`;

function typeName(name) {
  fireEvent.changeText(screen.getByLabelText('Baby’s name'), name);
}

async function saveSymptomWithPhoto({ device }, babyId) {
  const photoId = await device.app.photos.addPhoto('file:photo.jpg');
  await act(() => device.saveRecord('symptoms', buildSymptom({ babyId, photoIds: [photoId] })));
  return photoId;
}

describe('adding', () => {
  it('lists a twin with the same birth date', async () => {
    await renderApp({ route: '/babies' });
    await pressByRole('button', 'Add a baby');
    typeName(' Zoë ');
    await pressByRole('button', 'Same day as Nora');
    await pressByRole('radio', 'Pumping');

    await pressByRole('button', 'Save baby');

    expect(screen.getByRole('button', { name: /Zoë/ })).toHaveTextContent(
      /Born Oct 1, 2026Pumping/,
    );
  });

  it('names every missing answer', async () => {
    await renderApp({ route: '/baby' });

    await pressByRole('button', 'Save baby');

    expect(screen.getByText('Enter a name or a nickname.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the birth date.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the one that fits best.')).toBeOnTheScreen();
  });

  it('keeps the selected baby when an older one is added', async () => {
    await renderApp({ route: '/baby' });
    typeName('Ada');
    await pressByRole('button', /^Birth date/);
    await fillPicker('2025-06-01T00:00:00Z');
    await pressByRole('radio', 'Nursing');

    await pressByRole('button', 'Save baby');

    expect(screen.getByRole('button', { name: 'Switch baby, now Nora' })).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('keeps the feeding modes on a rename', async () => {
    const app = await renderApp({ route: EDIT_ROUTE });
    typeName('Eleonora');

    await pressByRole('button', 'Save baby');

    expect(app.getDiary().babies).toEqual([buildBaby({ name: 'Eleonora' })]);
  });

  it('applies a new feeding mode from the given date', async () => {
    const app = await renderApp({ route: EDIT_ROUTE });
    await pressByRole('radio', 'Pumping');
    await pressByRole('button', /^Changed on/);
    await fillPicker('2027-01-04T00:00:00Z');

    await pressByRole('button', 'Save baby');

    expect(app.getDiary().babies[0].feedingModePeriods).toEqual([
      { startDate: '2026-10-01', mode: 'nursing' },
      { startDate: '2027-01-04', mode: 'pumping' },
    ]);
  });

  it('corrects the feeding mode since birth', async () => {
    const app = await renderApp({ route: EDIT_ROUTE });
    await pressByRole('radio', 'Pumping');
    await pressByRole('radio', 'Since birth');

    await pressByRole('button', 'Save baby');

    expect(app.getDiary().babies).toEqual([buildBaby({ mode: 'pumping' })]);
  });

  it('requires a date for a new feeding mode', async () => {
    const app = await renderApp({ route: EDIT_ROUTE });
    await pressByRole('radio', 'Pumping');

    await pressByRole('button', 'Save baby');

    expect(screen.getByText('Choose the day this changed.')).toBeOnTheScreen();
    expect(app.getDiary().babies).toEqual([buildBaby()]);
  });
});

describe('deleting', () => {
  const twin = buildBaby({ id: buildId(), name: 'Theo' });
  const batch = buildMilkBatch({ volumeMl: 100 });
  const records = {
    babies: [buildBaby(), twin],
    milkBatches: [batch],
    bottleFeeds: [buildBottleFeed({ batchId: batch.id, volumeMl: 60 })],
    symptoms: [buildSymptom({ photoIds: [buildId()] }), buildSymptom({ babyId: twin.id })],
  };

  async function requestDelete() {
    const app = await renderApp({ route: EDIT_ROUTE, records });
    await pressByRole('button', 'Delete baby');
    return app;
  }

  it('asks first, and counts the entries', async () => {
    const app = await requestDelete();

    expect(await screen.findByText(/2 entries/)).toBeOnTheScreen();
    expect(app.getDiary().babies).toHaveLength(2);
  });

  it('removes only that baby’s entries, on the phone and the server', async () => {
    const app = await requestDelete();

    await pressByRole('button', 'Delete');
    await app.expireUndo();

    expect(app.getDiary()).toMatchObject({
      babies: [twin],
      bottleFeeds: [],
      symptoms: [{ babyId: twin.id }],
    });
    expect(app.api.diary.getRecords('symptoms')).toMatchObject([{ babyId: twin.id }]);
  });

  it('erases only that baby’s photos, on the phone and the server', async () => {
    const app = await renderApp({ route: EDIT_ROUTE, records: { babies: records.babies } });
    await saveSymptomWithPhoto(app, BABY_ID);
    const twinPhotoId = await saveSymptomWithPhoto(app, twin.id);
    await pressByRole('button', 'Delete baby');

    await pressByRole('button', 'Delete');
    await app.expireUndo();

    expect([...app.device.photoFileIds]).toEqual([twinPhotoId]);
    expect([...app.api.diary.photoIds]).toEqual([twinPhotoId]);
  });

  it('does not count the baby’s bottles twice after Undo', async () => {
    const app = await requestDelete();
    await pressByRole('button', 'Delete');

    await pressByRole('button', 'Undo');

    expect(app.api.diary.getRecords('milkBatches')).toEqual([batch]);
  });

  it('does not return the milk that the baby drank', async () => {
    const app = await requestDelete();

    await pressByRole('button', 'Delete');

    expect(getBatchBalance(app.getDiary(), app.getDiary().milkBatches[0]).remainingMl).toBe(40);
  });
});

it('moves a failed entry to the remaining twin after another phone deleted its baby', async () => {
  const twin = buildBaby({ id: buildId(), name: 'Theo' });
  const records = { babies: [buildBaby(), twin] };
  const app = await renderApp({ route: '/nursing', records, isOffline: true });
  await pressByRole('radio', 'Theo');
  await pressByRole('button', 'Save for Theo');
  app.api.diary.deleteRecord('babies', twin.id);
  await app.goOnline();
  await pressByRole('button', /Couldn’t sync/);

  await pressByRole('radio', 'Nora');
  await pressByRole('button', 'Save for Nora');

  expect(app.api.diary.getRecords('nursingFeeds')).toMatchObject([{ babyId: BABY_ID }]);
});
