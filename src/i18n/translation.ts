import { audio } from "./es/audio";
import { common } from "./es/common";
import { course } from "./es/course";
import { dictionary } from "./es/dictionary";
import { games } from "./es/games";
import { handwriting } from "./es/handwriting";
import { home } from "./es/home";
import { lesson } from "./es/lesson";
import { onboarding } from "./es/onboarding";
import { phonetics } from "./es/phonetics";
import { profile } from "./es/profile";
import { sync } from "./es/sync";
import { pronunciation } from "./es/pronunciation";
import { welcome } from "./es/welcome";

export const translation = {
  audio,
  common,
  course,
  dictionary,
  games,
  handwriting,
  home,
  lesson,
  onboarding,
  phonetics,
  profile,
  sync,
  pronunciation,
  welcome,
};
