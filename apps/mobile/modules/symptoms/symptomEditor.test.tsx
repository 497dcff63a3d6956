import { fireEvent, screen } from '@testing-library/react-native';

import { buildBaby, buildId, buildOtherFactor, buildSymptom, NOW } from '@/testing/factories';
import { fillPicker, pressByRole, renderApp } from '@/testing/renderApp';

async function chooseSymptom(type = 'Fussiness', severity = /^4/) {
  await pressByRole('radio', type);
  await pressByRole('radio', severity);
}

const saveSymptom = () => pressByRole('button', 'Save for Nora');

describe('logging a symptom', () => {
  it('takes four taps from Today', async () => {
    const app = await renderApp();

    await pressByRole('button', 'Symptom');
    await chooseSymptom();
    await saveSymptom();

    expect(app.getDiary().symptoms).toMatchObject([
      { type: 'fussiness', severity: 4, startedAt: NOW },
    ]);
  });

  it('asks for a severity instead of assuming one', async () => {
    await renderApp({ route: '/symptom' });
    await pressByRole('radio', 'Gas');

    await saveSymptom();

    expect(screen.getByText('Choose how strong it was.')).toBeOnTheScreen();
  });

  it('stores a duration typed with spaces', async () => {
    const app = await renderApp({ route: '/symptom' });
    await chooseSymptom();
    await pressByRole('button', 'Add duration');
    fireEvent.changeText(screen.getByLabelText('Duration'), ' 25 ');

    await saveSymptom();

    expect(app.getDiary().symptoms[0].durationMin).toBe(25);
  });

  it('stores a custom type', async () => {
    const app = await renderApp({ route: '/symptom' });
    await pressByRole('button', 'Something else');
    fireEvent.changeText(screen.getByLabelText('Symptom name'), 'Hiccups ');
    await pressByRole('radio', /^2/);

    await saveSymptom();

    expect(app.getDiary().symptoms[0].type).toBe('Hiccups');
  });

  it('offers a custom type that was logged before', async () => {
    await renderApp({
      route: '/symptom',
      records: { symptoms: [buildSymptom({ type: 'Hiccups' })] },
    });

    expect(screen.getByRole('radio', { name: 'Hiccups' })).toBeOnTheScreen();
  });

  it('saves for the twin that was chosen', async () => {
    const twin = buildBaby({ id: buildId(), name: 'Theo', birthDate: '2026-10-02' });
    const app = await renderApp({ route: '/symptom', records: { babies: [buildBaby(), twin] } });
    await pressByRole('radio', 'Theo');
    await chooseSymptom();

    await pressByRole('button', 'Save for Theo');

    expect(app.getDiary().symptoms[0].babyId).toBe(twin.id);
  });
});

describe('the start time', () => {
  it('goes back 30 minutes with one tap', async () => {
    const app = await renderApp({ route: '/symptom' });
    await chooseSymptom();
    await pressByRole('radio', '30 min ago');

    await saveSymptom();

    expect(app.getDiary().symptoms[0].startedAt).toBe('2027-01-12T14:30:00.000Z');
  });

  it('blocks saving when it is two hours ahead', async () => {
    const app = await renderApp({ route: '/symptom' });
    await chooseSymptom();
    await pressByRole('button', 'Pick a time');
    await fillPicker('2027-01-12T17:00:00Z');

    await saveSymptom();

    expect(screen.getByText(/in the future/)).toBeOnTheScreen();
    expect(app.getDiary().symptoms).toEqual([]);
  });

  it('shows yesterday when 23:50 is picked at 00:10', async () => {
    await renderApp({ route: '/symptom', now: '2027-01-12T00:10:00.000Z' });
    await pressByRole('button', 'Pick a time');

    await fillPicker('2027-01-12T23:50:00Z');

    expect(screen.getByRole('button', { name: 'Date: Yesterday' })).toBeOnTheScreen();
  });
});

describe('clinician advice', () => {
  it('follows blood in stool, also on a day that an other factor covers', async () => {
    await renderApp({ route: '/symptom', records: { otherFactors: [buildOtherFactor()] } });
    await chooseSymptom('Blood in stool', '1, Slight');

    await saveSymptom();

    expect(screen.getByText('Contact Nora’s clinician today')).toBeOnTheScreen();
  });

  it('no longer says saved after Undo', async () => {
    await renderApp({ route: '/symptom' });
    await chooseSymptom('Blood in stool');
    await saveSymptom();

    await pressByRole('button', 'Undo');

    expect(screen.queryByText(/saved/i)).toBeNull();
  });

  it('does not follow mild vomiting', async () => {
    await renderApp({ route: '/symptom' });
    await chooseSymptom('Vomiting', /^2/);

    await saveSymptom();

    expect(screen.queryByText(/clinician today/)).toBeNull();
  });

  it('links to the signs that need emergency care', async () => {
    await renderApp({ route: '/symptom' });

    await pressByRole('button', 'Signs that need emergency care');

    expect(screen.getByText('Trouble breathing')).toBeOnTheScreen();
  });
});
