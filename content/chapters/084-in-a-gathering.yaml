id: 84
title:
  ar: ما يقال في المجلس
  en: In a gathering
topics: [people, praise]
keywords:
  ar: [الجلسة, اجتماع, الاستغفار في المجلس, ذكر المجلس, قعدة, المجالس]
  en: [meeting, sitting with people, assembly, in company, forgiveness in a gathering]
  latin: [majlis, majlis ki dua, mehfil, halaqah, rabbighfirli wa tub alayya]
entries:
  - number: 195
    sources: [Tirmidhi 3434, Ibn Majah 3814]
    items:
      - id: 1951
        repeat: 100
        text: >-
          رَبِّ اغْفِرْ لِي، وَتُبْ عَلَيَّ، إِنَّكَ أَنْتَ التَّوَّابُ الْغَفُورُ.
        meaning: >-
          My Lord, forgive me and accept my repentance. You are indeed the Accepter of repentance,
          the Most Forgiving.
        note:
          ar: >-
            عن ابن عمر رضي الله عنهما قال: كان يعد لرسول الله صلى الله عليه وسلم في المجلس الواحد
            مائة مرة من قبل أن يقوم:
          en: >-
            Ibn Umar (may Allah be pleased with him and his father) said that in a single gathering,
            before the Messenger of Allah (peace and blessings be upon him) rose, people would count
            him saying this a hundred times.
