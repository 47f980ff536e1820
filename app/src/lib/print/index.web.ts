export async function printScreen(_path: string): Promise<void> {
  window.print();
}
