id: 53
title:
  ar: دعاء من أصيب بمصيبة
  en: When struck by a calamity
topics: [distress, sickness]
keywords:
  ar: [المصيبة, الاسترجاع, خبر وفاة, فقد عزيز, ابتلاء, خسارة, حادث, كارثة, الصبر]
  en: [loss, tragedy, someone died, news of a death, bereavement, grief, disaster, accident, misfortune, miscarriage, patience, lost something]
  latin: [musibah, musibat ki dua, istirja, inna lillahi, innalillah, inteqal ki khabar, nuqsan, sabr]
entries:
  - number: 154
    sources: [Muslim 918]
    items:
      - id: 1541
        name: { ar: الاسترجاع, en: al-Istirja }
        aliases: [inna lillahi wa inna ilayhi rajiun, inna lillahi wa inna ilaihi rajioon, allahumma ajurni fi musibati]
        text: >-
          إِنَّا لِلَّهِ وَإِنَّا إِلَيْهِ رَاجِعُونَ، اللَّهُمَّ أْجُرْنِي فِي مُصِيبَتِي، وَأَخْلِفْ لِي خَيْرًا مِنْهَا.
        meaning: >-
          We belong to Allah, and to Him we shall return. O Allah, reward me in my calamity, and
          give me something better in its place.
