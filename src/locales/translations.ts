import enCommon from './en/common.json';
import enExport from './en/export.json';
import enIncident from './en/incident.json';
import enMonitor from './en/monitor.json';
import enNotification from './en/notification.json';
import enPermission from './en/permission.json';
import enReport from './en/report.json';
import enSettings from './en/settings.json';
import enTags from './en/tags.json';
import enTimeline from './en/timeline.json';
import koCommon from './ko/common.json';
import koExport from './ko/export.json';
import koIncident from './ko/incident.json';
import koMonitor from './ko/monitor.json';
import koNotification from './ko/notification.json';
import koPermission from './ko/permission.json';
import koReport from './ko/report.json';
import koSettings from './ko/settings.json';
import koTags from './ko/tags.json';
import koTimeline from './ko/timeline.json';

export const TRANSLATIONS = {
  en: {
    common: enCommon,
    export: enExport,
    incident: enIncident,
    monitor: enMonitor,
    notification: enNotification,
    permission: enPermission,
    report: enReport,
    settings: enSettings,
    tags: enTags,
    timeline: enTimeline,
  },
  ko: {
    common: koCommon,
    export: koExport,
    incident: koIncident,
    monitor: koMonitor,
    notification: koNotification,
    permission: koPermission,
    report: koReport,
    settings: koSettings,
    tags: koTags,
    timeline: koTimeline,
  },
};
