import supertest from 'supertest';
import {describe, expect, test} from 'vitest';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer({settings: {OPERATOR_NAME: 'ООО <b>Сметка</b>'}});

const getPage = url => supertest(server.url).get(url);

describe('a legal page', () => {
  test.each([
    ['/legal/consent', 'ru', 'Согласие на обработку персональных данных'],
    ['/legal/privacy', 'de', 'Privacy policy'],
    ['/legal/privacy?language=en', 'ru', 'Privacy policy'],
  ])(
    '%s with Accept-Language %s has the title %j',
    async (url, language, expectedTitle) => {
      const {text} = await getPage(url)
        .set('Accept-Language', language)
        .expect(200);

      expect(text).toContain(`<h1>${expectedTitle}</h1>`);
    },
  );

  test('shows the name of the operator as text', async () => {
    expect((await getPage('/legal/consent')).text).toContain(
      'ООО &lt;b&gt;Сметка&lt;/b&gt;',
    );
  });

  test('opens with a tracking parameter in its URL', async () => {
    await getPage('/legal/privacy?utm_source=store').expect(200);
  });
});
