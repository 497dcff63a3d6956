import { screen } from '@testing-library/react-native';

import { buildBaby, buildId, buildMeal, buildOtherFactor, buildSymptom } from '@/testing/factories';
import { fillPicker, pressByRole, renderApp } from '@/testing/renderApp';

function renderExport(options) {
  return renderApp({ route: '/export', records: { meals: [buildMeal()] }, ...options });
}

it('shares a PDF of the last 30 days while offline', async () => {
  const app = await renderExport({ isOffline: true });

  await pressByRole('button', 'Share PDF');

  expect(app.services.documentSharing.sharePdf).toHaveBeenCalledWith(
    'Milktrail Nora 2026-12-14 to 2027-01-12.pdf',
    expect.stringContaining('Pasta'),
  );
});

it('shares a CSV of the chosen days', async () => {
  const app = await renderExport();
  await pressByRole('radio', '7 days');
  await pressByRole('radio', /CSV/);

  await pressByRole('button', 'Share CSV');

  expect(app.services.documentSharing.shareCsv).toHaveBeenCalledWith(
    'Milktrail Nora 2027-01-06 to 2027-01-12.csv',
    expect.stringContaining('Pasta'),
  );
});

it('earns the first-export badge', async () => {
  const app = await renderExport();

  await pressByRole('button', 'Share PDF');

  expect(app.getDiary().badges.map(({ code }) => code)).toContain('first_export');
});

it('says when the file cannot be created', async () => {
  const app = await renderExport();
  app.services.documentSharing.sharePdf.mockRejectedValue(new Error('disk full'));

  await pressByRole('button', 'Share PDF');

  expect(screen.getByText(/Couldn’t create the file/)).toBeOnTheScreen();
});

it('reports no failed export when only the badge write fails', async () => {
  const app = await renderExport();
  jest.spyOn(app.device.storage, 'multiSet').mockRejectedValue(new Error('disk full'));

  await pressByRole('button', 'Share PDF');

  expect(screen.queryByText(/Couldn’t create the file/)).toBeNull();
  expect(screen.getByText(/Couldn’t save your badge/)).toBeOnTheScreen();
});

it('exports the chosen twin', async () => {
  const twin = buildBaby({ id: buildId(), name: 'Zoë', birthDate: '2026-10-02' });
  const symptoms = [buildSymptom({ babyId: twin.id, note: 'Red cheeks' })];
  const app = await renderExport({ records: { babies: [buildBaby(), twin], symptoms } });
  await pressByRole('radio', /Zoë/);

  await pressByRole('button', 'Share PDF');

  expect(app.services.documentSharing.sharePdf).toHaveBeenCalledWith(
    expect.stringContaining('Zoë'),
    expect.stringContaining('Red cheeks'),
  );
});

it('exports a range that holds only an other factor', async () => {
  await renderExport({ records: { otherFactors: [buildOtherFactor()] } });

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
});

it('refuses a PDF of more than a year', async () => {
  await renderExport();
  await pressByRole('button', /Start date/);

  await fillPicker('2026-01-01T12:00:00Z');

  expect(screen.getByText(/A PDF covers up to one year/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('says when the range has no entries', async () => {
  await renderExport({ records: {} });

  expect(screen.getByText(/Nothing was logged on these days/)).toBeOnTheScreen();
});

it('opens the upgrade sheet on the free plan', async () => {
  await renderExport({ plan: 'free' });

  await pressByRole('button', 'Share PDF');

  expect(screen.getByText('Share reports with Pro')).toBeOnTheScreen();
});
