import { pressControl, renderSignedIn } from './renderApp';

/** Signs in as the admin and opens the Practice tab's tile titled `tileTitle`. */
export async function openPracticeTile(
  tileTitle: string,
  options?: Parameters<typeof renderSignedIn>[1],
) {
  const services = await renderSignedIn('admin', options);
  await pressControl('Practice', 'tab');
  await pressControl(new RegExp(`^${tileTitle}`));
  return services;
}
