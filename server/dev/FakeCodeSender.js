/** Keeps sign-in codes in memory instead of sending them. */
export class FakeCodeSender {
  #codesByContact = new Map();

  /** @param {(line: string) => void} [printLine] Receives one line for each code. */
  constructor(printLine) {
    this.printLine = printLine;
  }

  async sendCode({contact, code}) {
    this.#codesByContact.set(contact, code);
    this.printLine?.(`Sign-in code for ${contact}: ${code}`);
  }

  getCode(contact) {
    return this.#codesByContact.get(contact);
  }
}
