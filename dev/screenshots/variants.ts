export interface PhoneVariant {
  readonly name: string;
  readonly width: number;
  readonly height: number;
  readonly fontScale: number;
}

const REGULAR_PHONE: PhoneVariant = {
  name: '390',
  width: 390,
  height: 844,
  fontScale: 1,
};

export const PHONE_VARIANTS: readonly PhoneVariant[] = [
  REGULAR_PHONE,
  {
    ...REGULAR_PHONE,
    name: '320',
    width: 320,
    height: 568,
  },
  { ...REGULAR_PHONE, name: '430', width: 430, height: 932 },
  { ...REGULAR_PHONE, name: 'large-text', fontScale: 2 },
];
