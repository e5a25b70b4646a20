import { foldText, westernDigits } from '@/src/core/domain/text';

test.each([
  ['  São   PAULO ', 'sao paulo'],
  ['Gießen', 'giessen'],
  ['Tromsø', 'tromso'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['DİYARBAKIR Diyarbakır', 'diyarbakir diyarbakir'],
  ['Đà Nẵng', 'da nang'],
  ['Орёл', 'орел'],
  ['Al-Māʾidah', 'al maidah'],
  ['N’Djamena', 'ndjamena'],
  ['St. John´s', 'st johns'],
  ['مَكَّةُ المُكَرَّمَة', 'مكه المكرمه'],
  ['ٱلْإِخْلَاص', 'الاخلاص'],
  ['القاهـــرة،\u200f مصر', 'القاهره مصر'],
  ['کراچی', 'كراچي'],
  ['Ｔｏｋｙｏ', 'tokyo'],
  ['٢:٢٥٥', '2 255'],
  ['?!', ''],
])('folds %s to "%s"', (text, folded) => {
  expect(foldText(text)).toBe(folded);
  expect(foldText(folded)).toBe(folded);
});

test.each([
  ['٠١٢٣٤٥٦٧٨٩', '0123456789'],
  ['۰۵:۴۲', '05:42'],
  ['১১৪', '114'],
  ['१८', '18'],
  ['２１．４', '21．4'],
  ['Fajr 5.42', 'Fajr 5.42'],
])('reads the digits of %s as %s', (text, western) => {
  expect(westernDigits(text)).toBe(western);
});
