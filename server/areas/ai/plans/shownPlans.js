// The plans that show the model how to answer, whatever the goal. One with a `similar` plan shows
// it how to take the ideas that fit, fill their blanks, and add what its own goal needs.
import { readPlan } from './workedPlans.js';

export const shown = (plan, similar) => ({
  plan: readPlan(plan),
  similar: similar && readPlan(similar),
});

// A model follows the last example most, and would overlook its ideas if that one had none.
export const SHOWN_PLANS = [
  shown(
    `Keep [bees] behind [the Elm Street library]
    Prepare: Get the Elm Street library's permission | small; Take a beekeeping course | large all; Buy hives, suits and a smoker | small
    Set up: Assemble the hives | medium; Install a bee colony | medium; Write safety rules | small; Tell the Elm Street neighbours | small
    Care: Inspect the hives | medium weekly; Harvest the honey | medium all; Show visitors the bees behind the Elm Street library | small`,
  ),
  shown(
    `Race a [soapbox] cart down [Mill Hill]
    Plan: Read the rules and register | small; Design the soapbox cart | medium all; Buy timber, wheels and helmets | small
    Build: Build the chassis | large; Fit steering and brakes | large; Test it on a gentle slope | medium all; Fix what broke | medium
    Race: Invite supporters | small; Race the soapbox cart down Mill Hill | medium all; Post the results and photos | small`,
    `Enter a [model boat] regatta
    Plan: Read the rules and register | small; Design the model boat | medium all; Buy the materials | small
    Build: Build the hull | large; Fit the rudder | medium; Test it on a pond | medium all; Fix what broke | medium
    Race: Invite supporters | small; Race the model boat | medium all; Post the results and photos | small`,
  ),
  shown(
    `Digitise [Grandpa's 600 negatives]
    Gather: Ask for Grandpa's negatives | small; Borrow a film scanner | small; Pick the best negatives | medium all
    Scan: Scan the 600 negatives | large; Correct faded colours | large; Write the captions | medium
    Share: Order the prints | small; Back up the files | small; Hand over Grandpa's digitised negatives | small`,
    `Make a [wedding] photo album
    Gather: Ask for wedding photos | small; Pick the best shots | medium all
    Lay out: Lay out the wedding pages | large; Write the captions | medium
    Share: Order the prints | small; Hand over the wedding album | small`,
  ),
];
