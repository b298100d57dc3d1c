import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { EMPTY_LEARNER_STATE } from "@tonada/core/rules/learnerState";
import { REMINDER_DAY_COUNT } from "@tonada/core/rules/reminders";
import * as Notifications from "expo-notifications";
import { RemindersCard } from "@/src/components/reminders/RemindersCard";
import { usePreferences } from "@/src/settings/preferences";
import { useSyncStore } from "@/src/sync/syncSession";
import { renderScreen } from "@/test/screens/renderScreen";
import { useReminderSchedule } from "./reminders";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-localization", () => ({
  getCalendars: () => [{ timeZone: "America/Mexico_City" }],
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: "date" },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

let scheduledRequests = [];

function Reminders({ isSignedIn = true }) {
  useReminderSchedule(isSignedIn);
  return <RemindersCard />;
}

function setPermission(granted: boolean) {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
}

async function renderEnabledReminders() {
  usePreferences.setState({ remindersOn: true, reminderTime: "19:00" });
  renderScreen(<Reminders />);
  await waitFor(() => expect(scheduledRequests).toHaveLength(REMINDER_DAY_COUNT));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2026-03-13T08:00:00-06:00") });
  useSyncStore.setState(useSyncStore.getInitialState());
  setPermission(true);
  scheduledRequests = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.push(request),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(
    async () => (scheduledRequests = []),
  );
});

test("schedules dated reminders when the switch is turned on", async () => {
  renderScreen(<Reminders />);
  fireEvent.press(screen.getByRole("switch", { name: /Recordatorio diario/ }));
  await waitFor(() => expect(scheduledRequests).toHaveLength(REMINDER_DAY_COUNT));
  expect(scheduledRequests[0].trigger).toMatchObject({
    type: "date",
    date: new Date("2026-03-13T19:00:00-06:00"),
  });
});

test("rotates the texts, each signed by a mascot", async () => {
  await renderEnabledReminders();
  const bodies = scheduledRequests.slice(0, 14).map(({ content }) => content.body);
  expect(new Set(bodies).size).toBe(14);
  expect(new Set(bodies.map((body) => body.split("— ")[1]))).toEqual(new Set(["Mango", "Lichi"]));
});

test("cancels today's reminder once the learner has studied", async () => {
  await renderEnabledReminders();
  act(() =>
    useSyncStore.setState({
      learnerState: { ...EMPTY_LEARNER_STATE, lastStudyDate: "2026-03-13" },
    }),
  );
  await waitFor(() =>
    expect(scheduledRequests[0].trigger.date).toEqual(new Date("2026-03-14T19:00:00-06:00")),
  );
});

test("leaves reminders off when permission is refused", async () => {
  setPermission(false);
  renderScreen(<Reminders />);
  fireEvent.press(screen.getByRole("switch", { name: /Recordatorio diario/ }));
  await screen.findByRole("button", { name: "Abrir los ajustes del teléfono" });
  expect(usePreferences.getState().remindersOn).toBe(false);
  expect(scheduledRequests).toEqual([]);
});

test("cancels all reminders when nobody is signed in", async () => {
  await renderEnabledReminders();
  screen.unmount();
  renderScreen(<Reminders isSignedIn={false} />);
  await waitFor(() => expect(scheduledRequests).toEqual([]));
});
