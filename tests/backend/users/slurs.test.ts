import { requireNoSlurs } from '@tuleruta/backend/modules/users/slurs';
import { expect, test } from 'vitest';

const isRefused = (text) => {
  try {
    requireNoSlurs({ text });
    return false;
  } catch (error) {
    return error.fields.text === 'OFFENSIVE';
  }
};

test('ordinary names and notes pass', () => {
  const ordinary =
    `Kike Ramírez, Analía Montenegro, Concepción Negrete, Maricela Fagundes, Asunción Titla,
    Tito Cumplido, Sixto Penilla, Phuc Nguyen, Bích Ngọc, Dung Tran, Phước Đặng, Wang Fuk,
    Yoshiko Yamashita, Kenji Fukuda, Ashit Patel, Harshit Dikshit, Shital Kaur, Hardik Singh, Sukhdeep Gill,
    Pornthip Sae, Supaporn Wong, Kim Jong Gook, Mai Chinkee, Nigar Aliyeva, Negar Rahimi, Dick Van Dyke,
    Sok Heng, Tou Xiong, Hassan Assad, Anusha Rao, Pat Spicer, Long Dong, Wankhede,
    Carro negro sin retardos, Paso por la computadora, Pisa y corre, Passengers meet at Spice Market`.split(
      /,\s+/,
    );
  expect(ordinary.filter(isRefused)).toEqual([]);
});

test('slurs are refused, in the plural and in disguise too', () => {
  const slurs = [
    'no wetbacks',
    'BEANER',
    'f4ggot',
    'n1gger',
    'nada de jotos',
    'maricón',
    'chinks',
    'retarded',
  ];
  expect(slurs.filter((text) => !isRefused(text))).toEqual([]);
});
