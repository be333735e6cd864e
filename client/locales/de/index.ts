import account from "./account.json";
import common from "./common.json";
import entries from "./entries.json";
import errors from "./errors.json";
import guests from "./guests.json";
import home from "./home.json";
import importStrings from "./import.json";
import insights from "./insights.json";
import logging from "./logging.json";
import members from "./members.json";
import navigation from "./navigation.json";
import nest from "./nest.json";
import onboarding from "./onboarding.json";
import photos from "./photos.json";
import pro from "./pro.json";
import reminders from "./reminders.json";
import reports from "./reports.json";
import routines from "./routines.json";
import search from "./search.json";
import subjects from "./subjects.json";
import time from "./time.json";
import tour from "./tour.json";
import trackers from "./trackers.json";
import widgets from "./widgets.json";

export const de = {
  account,
  common,
  entries,
  errors,
  guests,
  home,
  import: importStrings,
  insights,
  logging,
  members,
  navigation,
  nest,
  onboarding,
  photos,
  pro,
  reminders,
  reports,
  routines,
  search,
  subjects,
  time,
  tour,
  trackers,
  widgets,
};
