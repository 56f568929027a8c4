import { findChromium } from '../scripts/findChromium';

export function getLaunchOptions() {
  return { executablePath: findChromium(), args: ['--disable-quic'] };
}
