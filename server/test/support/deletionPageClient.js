import supertest from 'supertest';

const PATH = '/delete-account';

/** Returns the hidden fields of the form in `pageText` that has `action`. */
function readHiddenFields(pageText, action) {
  const form = pageText.split('<form').find((text) => text.includes(`value="${action}"`));
  const inputs = form.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g);
  return Object.fromEntries([...inputs].map(([, name, value]) => [name, value]));
}

/** Returns a browser tab on the deletion page. `text` is the page, and `cookie` what it sends. */
export async function openDeletionPage(server, language = 'en') {
  const address = `${PATH}?lang=${language}`;
  const tab = {
    text: '',
    cookie: '',

    async reload() {
      const request = supertest(server.url).get(address).set('Cookie', tab.cookie);
      tab.text = (await request.expect(200)).text;
    },

    /** Posts a form of the current page, and ignores the response as a browser does on a second press. */
    post(action, fields) {
      return supertest(server.url)
        .post(address)
        .set('Cookie', tab.cookie)
        .type('form')
        .send({ ...readHiddenFields(tab.text, action), ...fields })
        .expect(303)
        .expect('Location', address);
    },

    async submit(action, fields) {
      const { headers } = await tab.post(action, fields);
      [tab.cookie] = headers['set-cookie'][0].split(';');
      await tab.reload();
    },
  };
  await tab.reload();
  return tab;
}
