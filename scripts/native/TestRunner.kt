import java.io.File
import java.lang.reflect.InvocationTargetException
import java.lang.reflect.Method
import java.lang.reflect.Modifier
import kotlin.system.exitProcess

private fun listTestMethods(classDirectory: File): List<Method> = classDirectory.walk()
  .filter { it.name.endsWith("Test.class") }
  .map { it.relativeTo(classDirectory).invariantSeparatorsPath.removeSuffix(".class").replace('/', '.') }
  .flatMap { Class.forName(it).declaredMethods.asSequence() }
  .filter { Modifier.isPublic(it.modifiers) && !it.isSynthetic && it.parameterCount == 0 }
  .sortedBy { it.toString() }
  .toList()

private fun runTest(method: Method): Boolean {
  val title = "${method.declaringClass.simpleName}: ${method.name}"
  return try {
    method.invoke(method.declaringClass.getConstructor().newInstance())
    println("PASS $title")
    true
  } catch (error: InvocationTargetException) {
    println("FAIL $title\n${error.targetException.stackTraceToString()}")
    false
  }
}

/**
 * Runs each public method of each class named *Test under the directory args[0], on a new instance. The Kotlin
 * compiler includes the kotlin.test assertions but no runner.
 */
fun main(args: Array<String>) {
  val results = listTestMethods(File(args[0])).map(::runTest)
  println("${results.count { it }} of ${results.size} tests passed")
  if (results.isEmpty() || false in results) exitProcess(1)
}
