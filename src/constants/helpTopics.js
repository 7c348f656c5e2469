import {FIRST_USE_TOPICS} from './firstUseTopics';
import {TROUBLESHOOTING_TOPICS} from './troubleshootingTopics';

/**
 * One page of the help. docs/first-use.md gives the source of each claim.
 *
 * @typedef {object} HelpTopic
 * @property {string} title
 * @property {string} caption
 * @property {string} icon
 * @property {string} color
 * @property {string} summary The short answer, shown first.
 * @property {HelpSection[]} sections
 * @property {'scan' | 'showGuide' | 'openShortcuts'} [action] Its main button.
 *
 * @typedef {object} HelpSection A heading and one card.
 * @property {string} heading
 * @property {Array<HelpRow | import('./tagUses').TagUse>} rows
 * @property {boolean} [isNumbered] The rows are steps.
 *
 * @typedef {object} HelpRow ListRow props, and where the row leads.
 * @property {string} [topicId]
 * @property {string} [routeName] Opened with `params`, on a phone that has NFC.
 */

/** @type {Object<string, HelpTopic>} */
export const HELP_TOPICS = {...FIRST_USE_TOPICS, ...TROUBLESHOOTING_TOPICS};

/** @returns {HelpRow} A row that opens the topic `topicId`. */
export function createTopicRow(topicId) {
  const {icon, color, title, caption} = HELP_TOPICS[topicId];
  return {icon, color, title, caption, topicId};
}

/** @type {HelpSection[]} */
export const HELP_INDEX = [
  {
    heading: '第一次用',
    rows: Object.keys(FIRST_USE_TOPICS).map(createTopicRow),
  },
  {
    heading: '遇到问题',
    rows: Object.keys(TROUBLESHOOTING_TOPICS).map(createTopicRow),
  },
];
