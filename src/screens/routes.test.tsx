import { createLessonRun, listRunTasks } from "@tonada/core/rules/lessonRun";
import { act, fireEvent, screen, testRouter } from "expo-router/testing-library";
import { AccessibilityInfo, Alert, BackHandler, Platform } from "react-native";
import * as statStrip from "@/src/components/home/StatStrip";
import { saveLessonRun } from "@/src/lessons/savedRuns";
import { readSecret } from "@/src/storage/secretStore";
import { renderApp, settleApp } from "@/test/screens/renderApp";
import { LESSONS, SITTING_IDS, USER, WORDS } from "@/test/screens/stubData";
// With a cold cache, transforming every screen inside the first test would exceed its timeout.
import "./chunks/secondaryScreens";

jest.mock("axios", () => jest.requireActual("@/test/screens/mockAxios").default);
jest.mock("@/src/storage/secretStore", () =>
  jest.requireActual("@/test/screens/memorySecretStore"),
);
jest.mock("expo-file-system", () => jest.requireActual("@/test/screens/memoryFileSystem"));
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-audio", () => ({
  RecordingPresets: {},
  useAudioRecorder: () => ({}),
  getRecordingPermissionsAsync: async () => ({ status: "granted" }),
}));
jest.mock("expo-notifications", () => ({
  getPermissionsAsync: async () => ({ granted: false }),
  cancelAllScheduledNotificationsAsync: async () => {},
}));

const consoleError = jest.spyOn(console, "error");
const showAlert = jest.spyOn(Alert, "alert");
const addBackListener = jest.spyOn(BackHandler, "addEventListener");
const iosTest = Platform.OS === "ios" ? test : test.skip;
const androidTest = Platform.OS === "android" ? test : test.skip;

async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await settleApp();
}

async function pushRoute(url) {
  testRouter.push(url);
  await settleApp();
}

async function openFromHome(url) {
  await renderApp("/");
  await pushRoute(url);
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

function getTopScreenProps() {
  return screen.UNSAFE_root.findAll(({ props }) => "gestureEnabled" in props).at(-1).props;
}

/** Android calls the newest listener first. */
function pressAndroidBack() {
  act(() => void addBackListener.mock.lastCall[1]());
}

afterEach(() => expect(consoleError.mock.calls).toEqual([]));

test.each([
  ["Home", "/", "Hola, Ana"],
  ["Course", "/course", "Ir a clase"],
  ["Leaderboard", "/ranking", "30 XP"],
  ["Profile", "/profile", USER.email],
  ["Badges", "/badges", "Dragón"],
  ["Credits", "/credits", "Créditos"],
  ["Dictionary", `/dictionary?wordId=${WORDS[0].id}`, "Ejemplos del curso"],
  ["an issued diploma", "/diploma/1", "Ana Pérez"],
  ["a new diploma", "/diploma/0", "¿A nombre de quién?"],
  ["Downloads", "/downloads", "En este dispositivo"],
  ["a unit's downloads", "/downloads?levelId=1&unitNumber=1", "Por lecciones"],
  ["Exam", "/exam/1", "Empezar el examen"],
  ["an open sitting", `/exam/sitting/${SITTING_IDS.open}`, "1 de 3"],
  ["a graded sitting", `/exam/sitting/${SITTING_IDS.graded}`, "3 fallos para repasar"],
  ["a lesson's ranking", `/lesson-ranking?levelId=1&lessonId=${LESSONS[0].id}`, "Ana"],
  ["Paywall", "/paywall", "Anual"],
  ["Phonetics", "/phonetics/ma", "Cuarto tono"],
  ["tone practice", "/phonetics/practice?syllable=ma&tone=3", "Mantén para grabar"],
  ["Report", "/report", "Enviar el aviso"],
  ["Review", "/review", "Mostrar la respuesta"],
  ["dictionary search", "/search", "Escríbela como la recuerdes"],
  ["My mistakes", "/mistakes", "No tienes errores pendientes"],
  ["saved lessons", "/saved", "Aún no guardas ninguna lección"],
  ["mixed practice", "/practice", "No tienes errores pendientes"],
  ["My characters", "/writing", "Escribir de memoria"],
  ["a writing run", "/writing/session", "Pista"],
  ["a unit's sheets", "/writing/sheets?levelId=1&unitNumber=1", /Lección 1/],
  ["My sounds", "/sounds", "Parejas de tonos"],
  ["the syllable chart", "/sounds/chart", "Sin inicial"],
  ["a sound drill", "/sounds/drill?kind=tone&id=2", "Segundo tono"],
  ["the exam plan", "/exam-plan", "Plan para HSK 1"],
  ["Statistics", "/statistics", "Vocabulario del examen"],
  ["Settings", "/settings", "Hora de estudio"],
  ["account deletion", "/settings/delete-account", "Eliminar mi cuenta"],
  ["the console's notice", "/admin", "Ir al inicio"],
  ["an unknown route", "/unknown", "Esta página no existe"],
])("opens %s", async (_name, url, expectedText) => {
  await renderApp(url);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ["word", "Palabra nueva"],
  ["pronunciation", "Mantén para grabar"],
  ["handwriting", "Pista"],
  ["grammar", "Un error frecuente"],
  ["card", "Cada sílaba tiene uno."],
  ["reading", "Ver la traducción"],
  ["compose", "Usa estas palabras"],
  ["choice", LESSONS[0].content.games[0].items[0].instruction],
  ["order", "Comprobar"],
])("resumes a lesson at its %s task", async (kind, expectedText) => {
  const run = createLessonRun(USER.id, 1);
  const findTaskIndex = ({ content }) =>
    listRunTasks(content, run).findIndex((task) => (task.item ?? task).kind === kind);
  const lesson = LESSONS.find((candidate) => findTaskIndex(candidate) >= 0);
  const { steps, games } = lesson.content;
  const bundle = { lesson: { ...lesson, steps }, games };
  await saveLessonRun(USER.id, bundle, { ...run, taskIndex: findTaskIndex(lesson) });

  await renderApp(`/lesson/${lesson.id}`);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("shows Welcome when the keychain cannot be read", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  readSecret.mockRejectedValueOnce(new Error("Could not decrypt the value"));
  await renderApp("/");
  expect(screen).toHavePathname("/welcome");
});

test("recovers from a render error on retry", async () => {
  const brokenComponent = jest.spyOn(statStrip, "StatStrip").mockImplementation(() => {
    throw new Error("Render failed");
  });
  await consoleError.withImplementation(
    () => {},
    () => renderApp("/"),
  );
  consoleError.mockClear();
  brokenComponent.mockRestore();

  await pressButton("Reintentar");
  expect(screen.getByText("Hola, Ana")).toBeOnTheScreen();
});

iosTest("turns the back swipe off in a lesson, where it would take strokes", async () => {
  await openFromHome(`/lesson/${LESSONS[0].id}`);
  expect(getTopScreenProps().gestureEnabled).toBe(false);
});

iosTest("presents a screen that is opened from a sheet at full height", async () => {
  await openFromHome(`/dictionary?wordId=${WORDS[0].id}`);
  await pushRoute("/report");
  expect(getTopScreenProps().stackPresentation).toBe("transparentModal");
});

describe.each([
  ["/settings/identity", "Nombre"],
  ["/settings/password", "Contraseña nueva"],
])("the form at %s", (url, label) => {
  beforeEach(() => openFromHome(url));

  it("closes at once while it is unchanged", async () => {
    await pressButton("Volver");
    expect(screen).toHavePathname("/");
  });

  it("keeps typed text until discarding it is confirmed", async () => {
    await typeText(label, "Ana María 2");
    await pressButton("Volver");
    expect(screen.getByDisplayValue("Ana María 2")).toBeOnTheScreen();

    const [, , buttons] = showAlert.mock.lastCall;
    act(buttons.find(({ text }) => text === "Salir").onPress);
    expect(screen).toHavePathname("/");
  });

  it("closes without a prompt once it is saved", async () => {
    await typeText(label, "Ana María 2");
    await pressButton("Guardar");
    expect(screen).toHavePathname("/");
  });

  it("announces a field's error to a screen reader", async () => {
    await typeText(label, "A");
    await pressButton("Guardar");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining("al menos"),
    );
  });
});

test("asks before leaving an open sitting", async () => {
  await openFromHome(`/exam/sitting/${SITTING_IDS.open}`);
  testRouter.back();
  expect(showAlert.mock.lastCall[0]).toBe("¿Salir del examen?");
  expect(screen.getByText("1 de 3")).toBeOnTheScreen();
});

describe("on Onboarding's level page", () => {
  beforeEach(async () => {
    await renderApp("/", { userFields: { displayName: null } });
    await typeText("Nombre", "Ana");
    fireEvent.press(screen.getByRole("radio", { name: "Perú" }));
    await pressButton("Continuar");
  });

  test("offers the six levels", () => {
    expect(screen.getAllByRole("radio")).toHaveLength(6);
  });

  androidTest("the back button returns to the previous page", () => {
    pressAndroidBack();
    expect(screen.getByDisplayValue("Ana")).toBeOnTheScreen();
  });

  androidTest("the back button closes the placement test", async () => {
    await pressButton(/Hacer una prueba/);
    pressAndroidBack();
    expect(screen.getByText("¿Por dónde empiezas?")).toBeOnTheScreen();
  });
});

androidTest("the back button returns from the code form to the e-mail form", async () => {
  await renderApp("/", { isSignedIn: false });
  await typeText("Correo", USER.email);
  await pressButton("Enviarme un código");
  expect(screen.getByText("Revisa tu correo")).toBeOnTheScreen();

  pressAndroidBack();
  expect(screen.getByDisplayValue(USER.email)).toBeOnTheScreen();
});
