import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createNetworkError } from '@/api/api-error';
import type { AttendanceReport } from '@/api/schema.gen';
import type { DownloadOptions, FileService } from '@/services/types';
import { FakeApi } from '@dev/fakeApi';
import { FakeWebView } from '@dev/stand-ins/FakeWebView';
import { renderScreen } from '@dev/testing/render-screen';

import { ReportScreen } from '../ReportScreen';
import { WebReportScreen } from '../WebReportScreen';

const REPORT: AttendanceReport = {
  items: [
    {
      personId: 'person-9',
      personName: 'Priya Nair',
      employeeCode: 'E-9',
      siteName: 'Riverside HQ',
      presentDays: 1,
      absentDays: 0,
      leaveDays: 0,
      weekOffDays: 0,
      holidayDays: 0,
      incompleteDays: 0,
      lateDays: 1,
      workedMin: 545,
      lateMin: 15,
      earlyMin: 0,
      overtimeMin: 35,
      approvedOvertimeMin: 0,
      leaveByType: [],
    },
  ],
  nextCursor: null,
  summary: {
    figures: [{ key: 'presentDays', label: 'Present', value: 1, unit: 'count' }],
    chart: { title: 'Attendance by day', series: [], bars: [] },
    sites: [],
    openItems: {
      incompleteDayCount: 0,
      pendingLeaveCount: 0,
      pendingOvertimeCount: 1,
      pendingCorrectionCount: 0,
    },
  },
};

async function renderAttendanceReport(files?: Partial<FileService>) {
  const api = new FakeApi().respond('get', '/reports/attendance', REPORT);
  const rendered = await renderScreen(ReportScreen, {
    api,
    role: 'hr',
    params: { kind: 'attendance' },
    services: files && { files: files as FileService },
  });
  await screen.findByText('Priya Nair');
  return rendered;
}

async function startPayrollExport() {
  fireEvent.press(screen.getByRole('button', { name: 'Export CSV' }));
  const fileOption = await screen.findByText('Day by day');
  await act(async () => fireEvent.press(fileOption));
}

async function renderWebReport() {
  let ticketCount = 0;
  const api = new FakeApi().respond('post', '/web-tickets', () => ({
    ticket: `T${++ticketCount}`,
  }));
  const rendered = await renderScreen(WebReportScreen, {
    api,
    role: 'hr',
    params: { kind: 'visitors' },
  });
  await screen.findByText(/ticket=T1$/);
  return rendered;
}

/** Returns whether the web view may load `path`. */
async function followLink(path: string): Promise<boolean> {
  const { uri, shouldLoadUrl } = screen.UNSAFE_getByType(FakeWebView).props;
  return act(async () => shouldLoadUrl(new URL(path, uri).href));
}

test('opens the approvals of the kind that is pending', async () => {
  const { navigations } = await renderAttendanceReport();

  fireEvent.press(screen.getByText('Open approvals'));

  expect(navigations).toEqual([{ name: 'Approvals', params: { kind: 'overtime' } }]);
});

test('shows the progress of an export until it is cancelled', async () => {
  const downloadFile = ({ onProgress, signal }: DownloadOptions) =>
    new Promise<never>((_, reject) => {
      onProgress?.({ bytesWritten: 1_200_000 });
      signal?.addEventListener('abort', reject);
    });
  await renderAttendanceReport({ downloadFile });
  await startPayrollExport();
  await screen.findByText('1.2 MB so far');

  fireEvent.press(screen.getByText('Cancel'));

  expect(await screen.findByRole('button', { name: 'Export CSV' })).toBeOnTheScreen();
  expect(screen.queryByText('Export failed')).toBeNull();
});

test('shares nothing when an export fails midway', async () => {
  const shareFile = jest.fn();
  await renderAttendanceReport({
    downloadFile: () => Promise.reject(createNetworkError()),
    shareFile,
  });

  await startPayrollExport();

  expect(await screen.findByText('Export failed')).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();
});

test("requests nothing for a link to another role's report", async () => {
  const api = new FakeApi();

  await renderScreen(ReportScreen, { api, role: 'hr', params: { kind: 'alarms' } });

  expect(screen.getByText('Not one of your reports')).toBeOnTheScreen();
  expect(api.listRequests('get', '/reports/alarms')).toEqual([]);
});

test("passes the web page's export to the share sheet", async () => {
  const { device } = await renderWebReport();

  const isLoaded = await followLink('/web/visitors.csv?from=2027-02-01&to=2027-02-28');

  expect(isLoaded).toBe(false);
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(device.downloadedUrls[0]).toContain(
    '/reports/visitors?from=2027-02-01&to=2027-02-28&format=csv',
  );
});

test("opens the web page's approvals link in the app", async () => {
  const { navigations } = await renderWebReport();

  await followLink('/open#approvals');

  expect(navigations).toEqual([{ name: 'Approvals' }]);
});

test('reloads an expired web page with a new ticket', async () => {
  await renderWebReport();
  await followLink('/web/sign-in?kind=visitors');

  fireEvent.press(screen.getByRole('button', { name: 'Reload' }));

  expect(await screen.findByText(/ticket=T2$/)).toBeOnTheScreen();
});
