import { screen, waitFor } from '@testing-library/react-native';

import { buildDoctor } from '../../../../dev/fake-server/fixtures';
import { buildClinic } from '../../../../dev/fake-server/routes/practice';
import { openPracticeTile } from '../../../../dev/testing/practice';
import { pressControl, server } from '../../../../dev/testing/renderApp';
import { buildPosterHtml } from './poster';

it("shares the chosen doctor's poster", async () => {
  const { documents } = await openPracticeTile('QR codes');

  await pressControl('Dr Menon', 'radio');
  await pressControl('Print or share poster');

  await waitFor(() =>
    expect(documents.sharePdf).toHaveBeenCalledWith({
      fileName: 'booking-poster',
      html: expect.stringContaining(
        'https://patients.example.com/clinics/clinic-sahyadri?doctor=doctor-menon',
      ),
    }),
  );
});

it('tells a clinic that is not live before it prints', async () => {
  server.stubRoute('GET /clinic', buildClinic({ status: 'draft' }));
  const { documents } = await openPracticeTile('QR codes');

  await pressControl('Print or share poster');

  await screen.findByText("Your clinic isn't live");
  expect(documents.sharePdf).not.toHaveBeenCalled();
});

it('says so when the PDF cannot be made', async () => {
  const { documents } = await openPracticeTile('QR codes');
  jest.mocked(documents.sharePdf).mockRejectedValue(new Error('disk is full'));

  await pressControl('Print or share poster');

  expect(
    await screen.findByText("Couldn't make the poster. Try again."),
  ).toBeOnTheScreen();
});

it("keeps the user's text as text in the poster", async () => {
  const text = '<i>R & D</i>';

  const html = await buildPosterHtml(
    buildClinic({ name: text, address: text, city: text }),
    buildDoctor({ name: text, specialty: text }),
  );

  expect(html).not.toContain('<i>');
  expect(html).toContain('&lt;i&gt;R &amp; D&lt;/i&gt;');
});
