/**
 * The library's topics in display order. `keywords` are words that members type for the topic, and `avatar` is its
 * illustration.
 */
export const TOPICS = {
  sleep: createTopic("Sleep", "cloud sky calm open", "insomnia tired night bed awake nightmare"),
  anxiety: createTopic(
    "Anxiety",
    "spiky apricot wide wavy",
    "anxious worry worried worrying panic nervous scared fear",
  ),
  friends: createTopic("Friends", "blob lime dots smile", "friendship mates argument drama"),
  low_mood: createTopic(
    "Low mood",
    "drop slate tired flat",
    "sad sadness down depressed depression unhappy crying empty",
  ),
  school: createTopic(
    "School and exams",
    "ghost sun wide open",
    "test homework study studying revision college university",
  ),
  anger: createTopic("Anger", "spiky rose angry frown", "angry mad temper rage annoyed frustrated"),
  overwhelm: createTopic("Overwhelm", "fuzzy lilac wide gritted", "overwhelmed stress stressed pressure burnout busy"),
  loneliness: createTopic("Loneliness", "ghost sky dots frown", "lonely alone isolated left out"),
  family: createTopic("Family", "block apricot dots smile", "parents mum mom dad brother sister divorce carer home"),
  bullying: createTopic("Bullying", "horned slate dots frown", "bully bullied bullies teased picked"),
  online_life: createTopic("Life online", "block sky tired wavy", "phone social media scrolling internet gaming"),
  body_image: createTopic("Body image", "blob rose calm smile", "looks appearance weight eating food ugly mirror"),
  identity: createTopic(
    "Being you",
    "fuzzy sun dots smile",
    "identity lgbtq gay bi trans queer gender sexuality culture",
  ),
  grief: createTopic("Grief", "drop lilac calm flat", "died death loss bereavement funeral grieving missing"),
  work_money: createTopic("Work and money", "horned lime tired flat", "job rent debt bills career broke"),
  safety_at_home: createTopic("Not safe at home", "cloud slate calm flat", "unsafe abuse abused violence neglect hit"),
  getting_help: createTopic(
    "Asking for help",
    "cloud mint calm smile",
    "counsellor counselor therapy doctor talk support",
  ),
};

function createTopic(label, avatarParts, keywords) {
  const [shape, colour, eyes, mouth] = avatarParts.split(" ");
  return { label, keywords, avatar: { shape, colour, eyes, mouth } };
}

/** The topics of `item` that this release knows. A newer server can name others. */
export function getItemTopics(item) {
  return item.topic.map((name) => TOPICS[name]).filter(Boolean);
}
