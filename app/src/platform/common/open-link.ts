import { Linking } from 'react-native';

const ALLOWED_SCHEME_PATTERN = /^(https?:\/\/|tel:|mailto:)/i;

export async function openLink(url: string): Promise<void> {
  if (!ALLOWED_SCHEME_PATTERN.test(url))
    throw new Error('url must have the http, https, tel or mailto scheme');
  await Linking.openURL(url);
}
