import { BadgesScreen } from "@/src/screens/mobile/BadgesScreen";
import { CourseScreen } from "@/src/screens/mobile/CourseScreen";
import { CreditsScreen } from "@/src/screens/mobile/CreditsScreen";
import { DeleteAccountScreen } from "@/src/screens/mobile/DeleteAccountScreen";
import { DictionaryScreen } from "@/src/screens/mobile/DictionaryScreen";
import { DiplomaScreen } from "@/src/screens/mobile/DiplomaScreen";
import { DownloadsScreen } from "@/src/screens/mobile/DownloadsScreen";
import { ExamPlanScreen } from "@/src/screens/mobile/ExamPlanScreen";
import { ExamScreen } from "@/src/screens/mobile/ExamScreen";
import { ExamSittingScreen } from "@/src/screens/mobile/ExamSittingScreen";
import { IdentityScreen } from "@/src/screens/mobile/IdentityScreen";
import { LeaderboardScreen } from "@/src/screens/mobile/LeaderboardScreen";
import { LessonRankingScreen } from "@/src/screens/mobile/LessonRankingScreen";
import { LessonScreen } from "@/src/screens/mobile/LessonScreen";
import { MistakesScreen } from "@/src/screens/mobile/MistakesScreen";
import { MixedPracticeScreen } from "@/src/screens/mobile/MixedPracticeScreen";
import { OnboardingScreen } from "@/src/screens/mobile/OnboardingScreen";
import { PasswordScreen } from "@/src/screens/mobile/PasswordScreen";
import { PaywallScreen } from "@/src/screens/mobile/PaywallScreen";
import { PhoneticsScreen } from "@/src/screens/mobile/PhoneticsScreen";
import { ProfileScreen } from "@/src/screens/mobile/ProfileScreen";
import { ReportScreen } from "@/src/screens/mobile/ReportScreen";
import { ReviewScreen } from "@/src/screens/mobile/ReviewScreen";
import { SavedLessonsScreen } from "@/src/screens/mobile/SavedLessonsScreen";
import { SearchScreen } from "@/src/screens/mobile/SearchScreen";
import { SettingsScreen } from "@/src/screens/mobile/SettingsScreen";
import { SoundDrillScreen } from "@/src/screens/mobile/SoundDrillScreen";
import { SoundsScreen } from "@/src/screens/mobile/SoundsScreen";
import { StatisticsScreen } from "@/src/screens/mobile/StatisticsScreen";
import { SyllableChartScreen } from "@/src/screens/mobile/SyllableChartScreen";
import { TonePracticeScreen } from "@/src/screens/mobile/TonePracticeScreen";
import { WritingScreen } from "@/src/screens/mobile/WritingScreen";
import { WritingSessionScreen } from "@/src/screens/mobile/WritingSessionScreen";
import { WritingSheetsScreen } from "@/src/screens/mobile/WritingSheetsScreen";

/** The screens that the web app downloads after its first load, which has Welcome and Home. */
export const SECONDARY_SCREENS = {
  BadgesScreen,
  CourseScreen,
  CreditsScreen,
  DeleteAccountScreen,
  DictionaryScreen,
  DiplomaScreen,
  DownloadsScreen,
  ExamPlanScreen,
  ExamScreen,
  ExamSittingScreen,
  IdentityScreen,
  LeaderboardScreen,
  LessonRankingScreen,
  LessonScreen,
  MistakesScreen,
  MixedPracticeScreen,
  OnboardingScreen,
  PasswordScreen,
  PaywallScreen,
  PhoneticsScreen,
  ProfileScreen,
  ReportScreen,
  ReviewScreen,
  SavedLessonsScreen,
  SearchScreen,
  SettingsScreen,
  SoundDrillScreen,
  SoundsScreen,
  StatisticsScreen,
  SyllableChartScreen,
  TonePracticeScreen,
  WritingScreen,
  WritingSessionScreen,
  WritingSheetsScreen,
};

export type SecondaryScreenName = keyof typeof SECONDARY_SCREENS;
