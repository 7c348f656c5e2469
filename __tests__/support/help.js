import {launchApp, tap} from './app';

/** Starts the app on the help topic with `title`, and resolves to its phone. */
export async function openHelpTopic(title, settings) {
  const phone = await launchApp(settings);
  await tap('帮助');
  await tap(new RegExp(`^${title}`));
  return phone;
}
