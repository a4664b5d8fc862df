// Estimates to seed with `account.createOrder`, and to read back from the server.
import {buildAgreedEstimate} from '@smetka/domain/agreedEstimate';
import {buildOrderGroup, buildWorkLine} from '@smetka/domain/test/builders';

/** Returns work lines in the order of `rows`, each `[name, qty, unit, roubles, section?, variant?]`. */
export const buildWorkLines = rows =>
  rows.map(([name, qty, unit, roubles, section = '', variant = 1], sort) => ({
    name,
    qty,
    unit,
    price_kopecks: roubles * 100,
    section,
    variant,
    sort,
  }));

/** An order with sections and two variants, the first of which is agreed. */
export function buildAgreedOrder() {
  const lines = buildWorkLines([
    ['Демонтаж плитки', 28, 'м²', 450, 'Подготовка'],
    ['Штукатурка стен по маякам', 22.5, 'м²', 800, 'Подготовка'],
    ['Гидроизоляция', 12, 'м²', 550, 'Подготовка'],
    ['Укладка плитки', 28, 'м²', 2400, 'Отделка'],
    [
      'Реечный потолок с вырезами под встроенные светильники и ревизионным люком',
      5.5,
      'м²',
      2000,
      'Отделка',
    ],
    ['Стеновые панели', 28, 'м²', 900, '', 2],
  ]);
  const group = buildOrderGroup({workLines: lines.map(buildWorkLine)});
  return {
    order: {
      title: 'Санузел на Лесной',
      variant_names: {1: 'Стандарт', 2: 'Эконом'},
      agreed_estimate: buildAgreedEstimate(group, {date: '2027-01-08'}),
    },
    work_lines: lines,
  };
}

/** Returns "section/name: qty × kopecks" for each work line on the server, by `sort`. */
export async function readLineDescriptions(account) {
  return (await account.readRecords('work_lines'))
    .sort((left, right) => left.sort - right.sort)
    .map(
      line =>
        `${line.section}/${line.name}: ${line.qty} × ${line.price_kopecks}`,
    );
}
