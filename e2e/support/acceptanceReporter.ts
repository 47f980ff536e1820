import type {Reporter, TestCase, TestResult} from '@playwright/test/reporter';

/** A check passes when every test whose title starts `check N:` does. */
export default class AcceptanceReporter implements Reporter {
  private readonly passed = new Map<number, boolean>();

  onTestEnd({title}: TestCase, {status}: TestResult) {
    const check = Number(/^check (\d+):/.exec(title)?.[1]);
    if (!check) return;
    this.passed.set(
      check,
      (this.passed.get(check) ?? true) && status === 'passed',
    );
  }

  async onEnd() {
    const asked =
      process.env.ACCEPTANCE_CHECKS?.split(' ').filter(Boolean) ?? [];
    const checks = new Set([...asked.map(Number), ...this.passed.keys()]);
    const outcomes = [...checks]
      .sort((a, b) => a - b)
      .map(check => {
        const passed = this.passed.get(check);
        const outcome =
          passed === undefined ? 'has no test' : passed ? 'passed' : 'failed';
        console.log(`check ${check} ${outcome}`);
        return passed;
      });
    if (!outcomes.every(Boolean)) return {status: 'failed' as const};
  }
}
