id: 80
title:
  ar: دعاء المتزوج وشراء الدابة
  en: Marrying, or buying a mount
topics: [home]
keywords:
  ar: [الزواج, ليلة الزفاف, ليلة الدخلة, الزوجة, العروس, النكاح, شراء سيارة, سيارة جديدة, شراء بعير]
  en: [marriage, wedding night, getting married, new wife, groom, new car, buying a vehicle, buying an animal]
  latin: [nikah, shadi ki pehli raat, suhag raat, biwi, zawaj, nayi gari ki dua, janwar kharidna]
entries:
  - number: 191
    sources: [Abu Dawud 2160, Ibn Majah 1918]
    items:
      - id: 1911
        text: >-
          اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَهَا، وَخَيْرَ مَا جَبَلْتَهَا عَلَيْهِ، وَأَعُوذُ بِكَ مِنْ شَرِّهَا، وَشَرِّ مَا جَبَلْتَهَا
          عَلَيْهِ.
        meaning: >-
          O Allah, I ask You for the good in her and the good of the nature You have given her, and
          I seek refuge in You from the evil in her and the evil of the nature You have given her.
        note:
          ar: >-
            إذا تزوج أحدكم امرأة، أو إذا اشترى خادما، فليقل هذا. وإذا اشترى بعيرا فليأخذ بذروة سنامه
            وليقل مثل ذلك.
          en: >-
            When any of you marries a woman, or buys a servant, he should say this. When he buys a
            camel, he should take hold of the top of its hump and say the same.
