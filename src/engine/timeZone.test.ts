import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

interface SampleOutput {
  offsetMinutes: number;
  digest: string;
}

async function calculateSampleIn(timeZone: string): Promise<SampleOutput> {
  const script = require.resolve('../../test/support/printSampleResults');
  const { stdout } = await promisify(execFile)(process.execPath, ['--import', 'tsx', script], {
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(stdout) as SampleOutput;
}

test('the time zone changes no result', async () => {
  const timeZones = ['UTC', 'America/Sao_Paulo', 'Pacific/Apia', 'Pacific/Kiritimati'];

  const outputs = await Promise.all(timeZones.map(calculateSampleIn));

  expect(outputs.map(({ offsetMinutes }) => offsetMinutes)).toEqual([0, 180, -780, -840]);
  expect(new Set(outputs.map(({ digest }) => digest)).size).toBe(1);
});
