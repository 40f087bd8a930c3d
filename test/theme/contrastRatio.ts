import { processColor } from 'react-native';

/** WCAG 2 level AA for text of ordinary size. */
export const MIN_TEXT_CONTRAST = 4.5;

type Rgb = readonly [red: number, green: number, blue: number];

const WHITE: Rgb = [255, 255, 255];

/** Returns what `color`, which may be translucent, looks like on `backdrop`. */
function blendColor(color: string, backdrop: Rgb): Rgb {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(processColor(color) as number);
  const opacity = bytes[0]! / 255;
  const blend = (index: number): number =>
    bytes[index + 1]! * opacity + backdrop[index]! * (1 - opacity);
  return [blend(0), blend(1), blend(2)];
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance([red, green, blue]: Rgb): number {
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** A translucent background is measured over white, as on a bright photo. */
export function getContrastRatio(
  textColor: string,
  backgroundColor: string,
): number {
  const background = blendColor(backgroundColor, WHITE);
  const luminances = [blendColor(textColor, background), background].map(
    getLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
