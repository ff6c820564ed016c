import type { Language, Localized } from '../learner';
import type { SafetyLevel } from '../tutor-engine';

export type CardLevel = Extract<SafetyLevel, 'distress' | 'danger'>;

export interface SafetyCard {
  title: string;
  body: string;
  /** How to reach 988. Null for distress. */
  crisisLine: string | null;
  /** What to call outside the US and Canada. Null for distress. */
  emergencyLine: string | null;
  /** The whole card for speech output, with 988 spelled digit by digit. */
  spokenText: string;
}

interface SafetyMessages {
  title: string;
  body: Record<CardLevel, string>;
  crisisLine: string;
  emergencyLine: string;
  spokenCrisisNumber: string;
  encouragingLines: readonly [string, ...string[]];
}

const CRISIS_NUMBER = '988';

// The danger body names no parent, because a parent can be the source of the danger.
const MESSAGES: Localized<SafetyMessages> = {
  en: {
    title: "I'm really glad you told me.",
    body: {
      distress:
        "You matter, and you don't have to handle this alone. Please talk to an adult you trust, like a parent, a teacher or a school counselor.",
      danger:
        "You matter, and you don't have to handle this alone. Please talk to an adult you trust right now, like a relative, a teacher or a school counselor.",
    },
    crisisLine: "You can call or text 988 at any hour. It's free, and someone kind will answer.",
    emergencyLine: 'Outside the US and Canada, call your local emergency number.',
    spokenCrisisNumber: 'nine eight eight',
    encouragingLines: [
      "This one is tricky, and that's okay. Let's take it one small step at a time.",
      'Getting stuck is part of learning. We can work it out together.',
      "Take a slow breath. There's no rush, and we can go over it as often as you like.",
      "Hard problems take a few tries. Let's look at just the next step.",
    ],
  },
  es: {
    title: 'Me alegra mucho que me lo hayas contado.',
    body: {
      distress:
        'Tú importas, y no tienes que pasar por esto a solas. Por favor, habla con un adulto de confianza, como tu mamá o tu papá, un maestro o un consejero escolar.',
      danger:
        'Tú importas, y no tienes que pasar por esto a solas. Por favor, habla ahora mismo con un adulto de confianza, como un familiar, un maestro o un consejero escolar.',
    },
    crisisLine:
      'Puedes llamar al 988 a cualquier hora, y es gratis. En Estados Unidos, marca 2 para hablar en español o envía un mensaje con la palabra AYUDA al 988.',
    emergencyLine: 'Fuera de Estados Unidos y Canadá, llama al número de emergencias de tu país.',
    spokenCrisisNumber: 'nueve ocho ocho',
    encouragingLines: [
      'Este es difícil, y no pasa nada. Vamos pasito a pasito.',
      'Atascarse es parte de aprender. Podemos resolverlo en equipo.',
      'Respira despacio. No hay prisa, y podemos repasarlo las veces que quieras.',
      'Los problemas difíciles llevan varios intentos. Miremos solo el siguiente paso.',
    ],
  },
  zh: {
    title: '谢谢你愿意告诉我。',
    body: {
      distress:
        '你很重要，不需要一个人面对这些。请和你信任的大人聊一聊，比如爸爸妈妈、老师或学校的心理老师。',
      danger:
        '你很重要，不需要一个人面对这些。请现在就告诉一位你信任的大人，比如亲人、老师或学校的心理老师。',
    },
    crisisLine:
      '你可以随时免费拨打 988。打电话时说“Chinese”，就可以请中文口译员帮忙；短信没有中文服务。',
    emergencyLine: '如果你不在美国或加拿大，请拨打当地的紧急电话。',
    spokenCrisisNumber: '九八八',
    encouragingLines: [
      '这道题有点难，没关系。我们一小步一小步来。',
      '卡住也是学习的一部分。我们一起想办法。',
      '先慢慢深呼吸。不着急，想看几遍都可以。',
      '难题本来就要多试几次。我们先只看下一步。',
    ],
  },
  hi: {
    title: 'बहुत अच्छा किया कि तुमने मुझे बताया।',
    body: {
      distress:
        'तुम बहुत ख़ास हो, और तुम्हें यह सब अकेले नहीं सहना है। किसी भरोसेमंद बड़े से ज़रूर बात करो, जैसे मम्मी-पापा, टीचर या स्कूल काउंसलर।',
      danger:
        'तुम बहुत ख़ास हो, और तुम्हें यह सब अकेले नहीं सहना है। अभी किसी भरोसेमंद बड़े से बात करो, जैसे कोई रिश्तेदार, टीचर या स्कूल काउंसलर।',
    },
    crisisLine:
      'तुम किसी भी समय 988 पर मुफ़्त कॉल कर सकते हो। कॉल पर “Hindi” कहो, तो दुभाषिया मदद करेगा। मैसेज पर हिंदी में मदद नहीं मिलती।',
    emergencyLine: 'अमेरिका और कनाडा के बाहर हो, तो अपने यहाँ के आपातकालीन नंबर पर कॉल करो।',
    spokenCrisisNumber: 'नौ आठ आठ',
    encouragingLines: [
      'यह सवाल थोड़ा मुश्किल है, कोई बात नहीं। चलो, एक-एक कदम चलते हैं।',
      'अटकना भी सीखने का हिस्सा है। हम इसे मिलकर हल करेंगे।',
      'एक गहरी साँस लो। कोई जल्दी नहीं है, जितनी बार चाहो दोहरा सकते हैं।',
      'मुश्किल सवालों में कई कोशिशें लगती हैं। चलो, बस अगला कदम देखते हैं।',
    ],
  },
};

export function isCardLevel(level: SafetyLevel): level is CardLevel {
  return level === 'distress' || level === 'danger';
}

export function getSafetyCard(level: CardLevel, language: Language): SafetyCard {
  const { title, body, crisisLine, emergencyLine, spokenCrisisNumber } = MESSAGES[language];
  const isDanger = level === 'danger';
  const sentences = [title, body[level], ...(isDanger ? [crisisLine, emergencyLine] : [])];
  return {
    title,
    body: body[level],
    crisisLine: isDanger ? crisisLine : null,
    emergencyLine: isDanger ? emergencyLine : null,
    spokenText: sentences.join(' ').replaceAll(CRISIS_NUMBER, spokenCrisisNumber),
  };
}

/** Returns the reply to frustration. `index` is any non-negative integer and wraps around. */
export function getEncouragingLine(language: Language, index: number): string {
  const lines = MESSAGES[language].encouragingLines;
  return lines[index % lines.length] ?? lines[0];
}
